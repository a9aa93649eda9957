import { stat } from "node:fs/promises";

import type { FileLookup, MediaAsset, MediaType } from "../../src/features/library/types";
import type { ReadableStore } from "../../src/shared/store";
import type { HostMediaLibrary, Switches } from "../rpc/types";
import type { MediaIndex } from "./mediaIndex";

/** Limited access starts with this many assets of each type, and the picker adds as many again. */
const LIMITED_ACCESS_STEP = 3;

export function createHostMediaLibrary(
  index: MediaIndex,
  switches: ReadableStore<Switches>,
): HostMediaLibrary {
  let limitedAssetCount = LIMITED_ACCESS_STEP;

  const getPermission = () => switches.getState().mediaPermission;
  const hasAccess = () => getPermission() === "granted" || getPermission() === "limited";

  function listVisibleFiles(type: MediaType) {
    if (!hasAccess()) throw new Error(`The media permission is "${getPermission()}"`);
    const files = index.listFiles(type);
    return getPermission() === "limited" ? files.slice(0, limitedAssetCount) : files;
  }

  async function locateFile(asset: MediaAsset): Promise<FileLookup> {
    if (!hasAccess()) return { status: "permissionDenied" };
    const file = index.findFile(asset.id);
    if (!file || file.condition === "missing") return { status: "missing" };
    if (file.condition === "inCloud") return { status: "inCloud" };
    return stat(file.filePath).then(
      ({ size }) => ({ status: "available", path: file.filePath, sizeBytes: size }),
      () => ({ status: "missing" }),
    );
  }

  return {
    locateFile,
    getPermission: async () => getPermission(),

    async presentAccessPicker() {
      limitedAssetCount += LIMITED_ACCESS_STEP;
      index.editor.emitLibraryChange();
    },

    async listAssets({ type, albumId, offset, limit }) {
      const visibleFiles = listVisibleFiles(type);
      const files = albumId
        ? visibleFiles.filter((file) => file.albumName === albumId)
        : visibleFiles;
      return files.slice(offset, offset + limit).map((file) => file.asset);
    },

    async listAlbums() {
      const files = [...listVisibleFiles("video"), ...listVisibleFiles("photo")];
      return [...new Set(files.map((file) => file.albumName))].map((name) => ({ id: name, name }));
    },

    async downloadFile(asset) {
      const file = index.findFile(asset.id);
      if (file?.condition === "inCloud") file.condition = "available";
      return locateFile(asset);
    },

    async hasPoster(asset) {
      const file = index.findFile(asset.id);
      if (!file || (file.condition ?? "available") !== "available") {
        throw new Error(`Video "${asset.id}" cannot be read`);
      }
      return file.posterPath !== undefined;
    },
  };
}
