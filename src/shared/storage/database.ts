import { z, type ZodType } from "zod";

import { parseJson } from "../json";
import type { Collection, Database, KeyValueStorage } from "./types";
import { createWriteQueue } from "./writeQueue";

const FORMAT_VERSION = 1;
const KEY_PREFIX = "sofabeam/";
const QUARANTINE_PREFIX = "quarantine/";

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown().optional() });

/** Reads every stored record in one round trip. The format is described in docs/privacy.md. */
export async function openDatabase(storage: KeyValueStorage): Promise<Database> {
  const allKeys = await storage.getAllKeys();
  const storedEntries = await storage.multiGet(allKeys.filter((key) => key.startsWith(KEY_PREFIX)));
  const quarantineKeys = new Set(allKeys.filter((key) => key.startsWith(QUARANTINE_PREFIX)));
  const newerVersionKeys = new Set<string>();
  const { enqueueWrite, flush, failures } = createWriteQueue(storage);

  function writeRecord(key: string, text: string | null) {
    if (!newerVersionKeys.has(key)) enqueueWrite(key, text, QUARANTINE_PREFIX + key);
  }

  function quarantineRecord(key: string, text: string) {
    quarantineKeys.add(QUARANTINE_PREFIX + key);
    enqueueWrite(QUARANTINE_PREFIX + key, text);
    writeRecord(key, null);
  }

  function clearQuarantine(prefix: string) {
    for (const key of quarantineKeys) {
      if (key.startsWith(QUARANTINE_PREFIX + prefix)) enqueueWrite(key, null);
    }
  }

  function readRecords<Value>(prefix: string, schema: ZodType<Value>) {
    const records = new Map<string, Value>();
    for (const [key, text] of storedEntries) {
      if (!key.startsWith(prefix) || text === null) continue;
      const envelope = parseJson(text, envelopeSchema);
      if (envelope && envelope.version > FORMAT_VERSION) {
        newerVersionKeys.add(key);
        continue;
      }
      const result = envelope && schema.safeParse(envelope.data);
      if (result?.success) records.set(key.slice(prefix.length), result.data);
      else quarantineRecord(key, text);
    }
    return records;
  }

  function openCollection<Value>(name: string, schema: ZodType<Value>): Collection<Value> {
    const prefix = `${KEY_PREFIX}${name}/`;
    const records = readRecords(prefix, schema);

    function remove(id: string) {
      if (records.delete(id)) writeRecord(prefix + id, null);
    }

    return {
      get: (id) => records.get(id),
      getAll: () => [...records.values()],
      put(id, value) {
        records.set(id, value);
        writeRecord(prefix + id, JSON.stringify({ version: FORMAT_VERSION, data: value }));
      },
      remove,
      clear() {
        clearQuarantine(prefix);
        for (const id of [...records.keys()]) remove(id);
      },
    };
  }

  return { openCollection, flush, writeFailures: failures };
}
