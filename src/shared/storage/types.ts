import type { ZodType } from "zod";

import type { Subscribable } from "../emitter";

/** The subset of AsyncStorage that the database uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Keychain or Keystore. Keys may contain only letters, digits, ".", "-" and "_". */
export interface SecretStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Records keyed by id. Reads come from memory; writes are persisted in order in the background. */
export interface Collection<Value> {
  get(id: string): Value | undefined;
  getAll(): Value[];
  put(id: string, value: Value): void;
  remove(id: string): void;
  clear(): void;
}

export interface Database {
  /** Validates the stored records against `schema`. Call once per `name`. */
  openCollection<Value>(name: string, schema: ZodType<Value>): Collection<Value>;
  /** Resolves once every pending write has been attempted. */
  flush(): Promise<void>;
  /** Emits when writes start to fail. Failed writes are retried with the next write or flush. */
  writeFailures: Subscribable<unknown>;
}
