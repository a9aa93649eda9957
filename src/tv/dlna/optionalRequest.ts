import { isTvError } from "../errors";

/**
 * For requests that not every renderer supports: resolves with null when the renderer declines
 * `request` or answers it incorrectly. Still rejects when the renderer is unreachable.
 */
export async function awaitOptionalRequest<Value>(request: Promise<Value>): Promise<Value | null> {
  try {
    return await request;
  } catch (error) {
    if (isTvError(error, "commandRejected", "mediaRejected", "invalidResponse")) return null;
    throw error;
  }
}
