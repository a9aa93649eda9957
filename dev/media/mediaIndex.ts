import { randomUUID } from "node:crypto";

import type { MediaType } from "../../src/features/library/types";
import { createEmitter } from "../../src/shared/emitter";
import type { ReadableStore } from "../../src/shared/store";
import type { Switches } from "../rpc/types";
import { generateMediaFiles } from "./generateMedia";
import type { AssetChanges, LibraryEditor, MediaFile, MediaFiles } from "./types";

/** Any file that is neither a photo nor a video would do. */
const CORRUPT_FILE_PATH = __filename;

export type MediaIndex = ReturnType<typeof createMediaIndex>;

function applyChanges(file: MediaFile, changes: AssetChanges): MediaFile {
  const { albumName = file.albumName, condition = file.condition, ...assetChanges } = changes;
  const filePath = condition === "corrupt" ? CORRUPT_FILE_PATH : file.filePath;
  return { ...file, albumName, condition, filePath, asset: { ...file.asset, ...assetChanges } };
}

/** The contents of one simulated phone's library. Emits when they change. */
export function createMediaIndex(sourceFiles: MediaFiles, switches: ReadableStore<Switches>) {
  const changes = createEmitter();
  let files: MediaFiles;
  let filesById: Map<string, MediaFile>;

  function setFiles(getFiles: (type: MediaType) => MediaFile[]) {
    files = { video: getFiles("video"), photo: getFiles("photo") };
    filesById = new Map([...files.video, ...files.photo].map((file) => [file.asset.id, file]));
  }

  function loadFiles({ library }: Switches) {
    setFiles((type) =>
      library === "files" ? sourceFiles[type] : generateMediaFiles(sourceFiles[type], library),
    );
    changes.emit();
  }

  function replaceFile(fileName: string, getReplacements: (file: MediaFile) => MediaFile[]) {
    const target = [...filesById.values()].find(({ asset }) => asset.fileName === fileName);
    if (!target) throw new Error(`No asset has the fileName "${fileName}"`);
    setFiles((type) =>
      files[type].flatMap((file) => (file === target ? getReplacements(file) : file)),
    );
  }

  const editor: LibraryEditor = {
    addAsset(addedType, assetChanges) {
      const [template] = sourceFiles[addedType];
      if (!template) throw new Error(`There is no ${addedType} file to copy`);
      const asset = { ...template.asset, id: randomUUID(), createdAt: Date.now() };
      const addedFile = applyChanges({ ...template, asset }, assetChanges);
      setFiles((type) => (type === addedType ? [addedFile, ...files[type]] : files[type]));
    },
    updateAsset: (fileName, assetChanges) =>
      replaceFile(fileName, (file) => [applyChanges(file, assetChanges)]),
    removeAsset: (fileName) => replaceFile(fileName, () => []),
    emitLibraryChange: changes.emit,
  };

  loadFiles(switches.getState());
  switches.subscribe((current, previous) => {
    if (current.library !== previous.library) loadFiles(current);
  });

  return {
    editor,
    subscribe: changes.subscribe,
    listFiles: (type: MediaType) => files[type],
    findFile: (assetId: string) => filesById.get(assetId),
  };
}
