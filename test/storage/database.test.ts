import { describe, expect, it, vi } from "vitest";
import { z } from "zod";

import { createMemoryStorage } from "../../dev/memoryStorage";
import { createDeferred } from "../../src/shared/async";
import { openDatabase } from "../../src/shared/storage/database";

const noteSchema = z.object({ text: z.string() });
const serializeRecord = (data, version = 1) => JSON.stringify({ version, data });

async function openNotes(entries: Map<string, string>, storage = createMemoryStorage(entries)) {
  const database = await openDatabase(storage);
  return { database, storage, notes: database.openCollection("notes", noteSchema) };
}

async function readPersistedNotes(entries: Map<string, string>) {
  return (await openNotes(entries)).notes.getAll();
}

describe("records", () => {
  it("survive a restart", async () => {
    const entries = new Map();
    const { database, notes } = await openNotes(entries);
    notes.put("content://media/1", { text: '日本 "quoted"' });
    await database.flush();

    const reopened = await openNotes(entries);
    expect(reopened.notes.get("content://media/1")).toEqual({ text: '日本 "quoted"' });
  });

  it("are cleared from one collection only", async () => {
    const entries = new Map([
      ["sofabeam/notes/a", serializeRecord({ text: "a" })],
      ["sofabeam/notesArchive/b", serializeRecord({ text: "b" })],
    ]);
    const { database, notes } = await openNotes(entries);
    notes.clear();
    await database.flush();

    expect([...entries.keys()]).toEqual(["sofabeam/notesArchive/b"]);
  });

  it("of an unknown collection are left untouched", async () => {
    const entries = new Map([["sofabeam/playlists/a", "not JSON"]]);
    const { database } = await openNotes(entries);
    await database.flush();

    expect([...entries]).toEqual([["sofabeam/playlists/a", "not JSON"]]);
  });
});

describe("a damaged record", () => {
  const createEntries = (damagedText: string) =>
    new Map([
      ["sofabeam/notes/damaged", damagedText],
      ["sofabeam/notes/valid", serializeRecord({ text: "valid" })],
    ]);

  it.each(['{"version":1,"da', "", "null", '{"text":"no envelope"}', serializeRecord({ text: 4 })])(
    "is quarantined while the others open: %s",
    async (damagedText) => {
      const entries = createEntries(damagedText);
      const { database, notes } = await openNotes(entries);
      await database.flush();

      expect(notes.getAll()).toEqual([{ text: "valid" }]);
      expect(entries.get("quarantine/sofabeam/notes/damaged")).toBe(damagedText);
      expect(entries.has("sofabeam/notes/damaged")).toBe(false);
    },
  );

  it("is kept when its quarantine copy cannot be written", async () => {
    const entries = createEntries("{");
    const storage = createMemoryStorage(entries);
    vi.spyOn(storage, "setItem").mockRejectedValue(new Error("disk full"));
    await (await openNotes(entries, storage)).database.flush();

    expect(entries.get("sofabeam/notes/damaged")).toBe("{");
  });

  it("is deleted from quarantine when its collection is cleared", async () => {
    const entries = createEntries("{");
    const { database, notes } = await openNotes(entries);
    notes.clear();
    await database.flush();

    expect(entries.size).toBe(0);
  });
});

describe("a record from a newer format version", () => {
  const newerText = serializeRecord({ paragraphs: [] }, 2);

  it("is not overwritten, and the new value applies until the app closes", async () => {
    const entries = new Map([["sofabeam/notes/a", newerText]]);
    const { database, notes } = await openNotes(entries);
    notes.put("a", { text: "older" });
    await database.flush();

    expect(notes.get("a")).toEqual({ text: "older" });
    expect([...entries]).toEqual([["sofabeam/notes/a", newerText]]);
  });
});

describe("a failed write", () => {
  it("does not block other records", async () => {
    const entries = new Map();
    const { database, storage, notes } = await openNotes(entries);
    vi.spyOn(storage, "setItem").mockImplementation(async (key, value) => {
      if (key.endsWith("/a")) throw new Error("row too large");
      entries.set(key, value);
    });
    notes.put("a", { text: "a" });
    notes.put("b", { text: "b" });
    await database.flush();

    expect(await readPersistedNotes(entries)).toEqual([{ text: "b" }]);
  });

  it("is retried with the next write", async () => {
    const entries = new Map();
    const { database, storage, notes } = await openNotes(entries);
    const setItem = vi.spyOn(storage, "setItem").mockRejectedValue(new Error("disk full"));
    notes.put("a", { text: "a" });
    await database.flush();
    setItem.mockRestore();
    notes.put("b", { text: "b" });

    await expect.poll(() => readPersistedNotes(entries)).toEqual([{ text: "a" }, { text: "b" }]);
  });

  it("is reported once for as long as storage keeps failing", async () => {
    const { database, storage, notes } = await openNotes(new Map());
    const onFailure = vi.fn();
    database.writeFailures.subscribe(onFailure);
    vi.spyOn(storage, "setItem").mockRejectedValue(new Error("disk full"));
    notes.put("a", { text: "a" });
    notes.put("b", { text: "b" });
    await database.flush();

    expect(onFailure).toHaveBeenCalledOnce();
  });
});

describe("concurrent writes", () => {
  it("end with the later value although the earlier write is slow", async () => {
    const entries = new Map();
    const { database, storage, notes } = await openNotes(entries);
    const slowWrite = createDeferred();
    const setItem = vi.spyOn(storage, "setItem").mockImplementationOnce(async (key, value) => {
      await slowWrite.promise;
      entries.set(key, value);
    });
    notes.put("a", { text: "earlier" });
    await vi.waitFor(() => expect(setItem).toHaveBeenCalled());
    notes.put("a", { text: "later" });
    notes.put("b", { text: "b" });
    slowWrite.resolve();
    await database.flush();

    expect(await readPersistedNotes(entries)).toEqual([{ text: "later" }, { text: "b" }]);
  });
});
