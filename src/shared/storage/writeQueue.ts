import { createEmitter } from "../emitter";
import type { KeyValueStorage } from "./types";

/** Applies writes one at a time. Only the latest write per key is kept until it succeeds. */
export function createWriteQueue(storage: KeyValueStorage) {
  const pendingWrites = new Map<string, () => Promise<void>>();
  const failures = createEmitter<unknown>();
  let lastFlush = Promise.resolve();
  let isFailing = false;

  async function applyPendingWrites() {
    const errors: unknown[] = [];
    for (const [key, write] of [...pendingWrites]) {
      try {
        await write();
        if (pendingWrites.get(key) === write) pendingWrites.delete(key);
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0 && !isFailing) failures.emit(errors[0]);
    isFailing = errors.length > 0;
  }

  function flush() {
    lastFlush = lastFlush.then(applyPendingWrites);
    return lastFlush;
  }

  /**
   * Stores `value` under `key`, or removes `key` when `value` is null.
   * The write is held back for as long as a write to `prerequisiteKey` is pending.
   */
  function enqueueWrite(key: string, value: string | null, prerequisiteKey?: string) {
    pendingWrites.set(key, async () => {
      if (prerequisiteKey && pendingWrites.has(prerequisiteKey)) {
        throw new Error(
          `Write to "${key}" is blocked by the pending write to "${prerequisiteKey}"`,
        );
      }
      await (value === null ? storage.removeItem(key) : storage.setItem(key, value));
    });
    void flush();
  }

  return { enqueueWrite, flush, failures };
}
