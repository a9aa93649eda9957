import path from "node:path";

import type { MediaFile } from "./types";

/** Generated dates spread over three years, whatever the count. */
const DATE_RANGE_MS = 3 * 365 * 24 * 60 * 60 * 1000;

/** Returns `count` numbered entries, newest first, that reuse the files of `templates` in turn. */
export function generateMediaFiles(templates: MediaFile[], count: number): MediaFile[] {
  const newestCreatedAt = templates[0]?.asset.createdAt ?? Date.now();
  const files: MediaFile[] = [];
  for (let index = 0; index < count; index++) {
    const template = templates[index % templates.length];
    if (!template) break;
    const { name, ext } = path.parse(template.asset.fileName);
    const asset = {
      ...template.asset,
      id: `${template.asset.type}-${index + 1}`,
      fileName: `${name} ${index + 1}${ext}`,
      createdAt: newestCreatedAt - Math.round((index / count) * DATE_RANGE_MS),
    };
    files.push({ ...template, asset });
  }
  return files;
}
