import { moveFile, unlink } from "@dr.pogodin/react-native-fs";

import { ignoreError } from "../../shared/async";

export function convertFileUriToPath(uri: string): string {
  return decodeURIComponent(new URL(uri).pathname);
}

/** Deletes a file or a directory tree, which the system may already have purged. */
export function deleteCachedPath(path: string): Promise<void> {
  return unlink(path).catch(ignoreError);
}

/** Replaces `outputPath`. The temporary file is gone afterwards, even if the move fails. */
export async function moveTemporaryFile(temporaryPath: string, outputPath: string): Promise<void> {
  // iOS refuses to move onto an existing file.
  await deleteCachedPath(outputPath);
  try {
    await moveFile(temporaryPath, outputPath);
  } catch (error) {
    await deleteCachedPath(temporaryPath);
    throw error;
  }
}
