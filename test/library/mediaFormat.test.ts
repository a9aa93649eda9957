import { expect, test } from "vitest";

import {
  getFileExtension,
  getMediaTitle,
  getVideoFormatName,
  getVideoMimeType,
} from "../../src/features/library/mediaFormat";

test.each([
  ["Lake morning.mp4", "Lake morning", "mp4"],
  ["IMG_0042.MOV", "IMG_0042", "mov"],
  ["film.2019.1080p.mkv", "film.2019.1080p", "mkv"],
  ["old phone.3gp", "old phone", "3gp"],
  ["Holiday 12.08.2024", "Holiday 12.08.2024", ""],
  ["no extension", "no extension", ""],
  [".mp4", ".mp4", ""],
  ['Cats & Dogs: 100% <été> "#2" 日本.MP4', 'Cats & Dogs: 100% <été> "#2" 日本', "mp4"],
])("splits %j into the title %j and the extension %j", (fileName, title, extension) => {
  expect([getMediaTitle(fileName), getFileExtension(fileName)]).toEqual([title, extension]);
});

test.each([
  ["a.MKV", "video/x-matroska"],
  ["a.mov", "video/quicktime"],
  ["a.m4v", "video/mp4"],
  ["a.MTS", "video/mp2t"],
  ["a.webm", "video/webm"],
])("derives the MIME type of %j as %j", (fileName, mimeType) => {
  expect(getVideoMimeType(fileName)).toBe(mimeType);
});

test.each(["a.xyz", "no extension"])("treats %j as MP4", (fileName) => {
  expect(getVideoMimeType(fileName)).toBe("video/mp4");
});

test.each([
  ["a.mkv", "MKV"],
  ["no extension", "MP4"],
])("names the format of %j as %j", (fileName, formatName) => {
  expect(getVideoFormatName(fileName)).toBe(formatName);
});
