import { CachesDirectoryPath, mkdir } from "@dr.pogodin/react-native-fs";
import StaticServer from "@dr.pogodin/react-native-static-server";
import pLimit from "p-limit";

import type { FileServer } from "../../features/casting/services";
import type { AssetReader, Releasable } from "../media/assetReader";
import { createLighttpdConfig } from "./lighttpdConfig";

const EMPTY_DOCUMENT_ROOT = `${CachesDirectoryPath}/empty-document-root`;

export function createFileServer(assetReader: Pick<AssetReader, "retainFiles">): FileServer {
  // The native library rejects a start while another instance is running or stopping.
  const runInOrder = pLimit(1);
  let instance: { server: StaticServer; fileAccess: Releasable } | null = null;

  async function stopInstance() {
    if (!instance) return;
    const { server, fileAccess } = instance;
    instance = null;
    fileAccess.release();
    await server.stop();
  }

  const startInstance: FileServer["start"] = async ({ host, port, files }) => {
    const server = new StaticServer({
      hostname: host,
      port,
      fileDir: EMPTY_DOCUMENT_ROOT,
      extraConfig: createLighttpdConfig(files),
    });
    await stopInstance();
    await mkdir(EMPTY_DOCUMENT_ROOT);
    const fileAccess = await assetReader.retainFiles(files.map((file) => file.filePath));
    try {
      await server.start();
    } catch (error) {
      fileAccess.release();
      throw error;
    }
    instance = { server, fileAccess };
    return server.port;
  };

  return {
    start: (options) => runInOrder(startInstance, options),
    stop: () => runInOrder(stopInstance),
  };
}
