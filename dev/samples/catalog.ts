import path from "node:path";

import type { SAMPLE_SCENES } from "./scenes";

type SceneName = keyof typeof SAMPLE_SCENES;
type SampleRow = [relativePath: string, date: string, scene: SceneName];

export interface Sample {
  relativePath: string;
  filePath: string;
  createdAt: number;
  scene: SceneName;
}

export const SAMPLE_MEDIA_DIRECTORY = path.join(__dirname, "media");

const VIDEO_ROWS: [...SampleRow, durationSeconds: number][] = [
  ["Camera/Sunset at the ridge.mp4", "2026-12-28", "sunset", 180],
  ["Camera/Lake morning.mp4", "2026-12-19", "lake", 95],
  ["Camera/First snow.mp4", "2026-12-05", "snow", 64],
  ["Road trip/Desert road trip.mkv", "2026-12-02", "desert", 72],
  ["Hiking/Night hike.mp4", "2026-10-24", "night", 48],
  ["Hiking/Autumn woods.mp4", "2026-10-10", "autumn", 37],
  ["Summer holiday/Last evening.mp4", "2026-08-22", "dawn", 53],
  ["Summer holiday/Ferry to the islands.mp4", "2026-08-15", "coast", 41],
  ["Summer holiday/Canoe trip.mp4", "2026-08-11", "lake", 26],
  ["Hiking/View from the hut.mp4", "2026-08-02", "sunset", 22],
  ["Camera/Spring in the valley.mp4", "2026-05-09", "spring", 33],
  ["Camera/Moonrise.mp4", "2026-05-01", "night", 20],
];

const PHOTO_ROWS: [...SampleRow, orientation?: "portrait"][] = [
  ["Camera/New Year sunrise.jpg", "2027-01-01", "dawn"],
  ["Camera/Ridge at dusk.jpg", "2026-12-28", "sunset"],
  ["Camera/Still water.jpg", "2026-12-19", "lake"],
  ["Camera/Frosty pines.jpg", "2026-12-06", "snow", "portrait"],
  ["Road trip/Red rocks.jpg", "2026-11-30", "desert"],
  ["Road trip/Stars over camp.jpg", "2026-11-29", "night"],
  ["Road trip/Coast road.jpg", "2026-11-28", "coast"],
  ["Road trip/Canyon stop.jpg", "2026-11-27", "desert", "portrait"],
  ["Road trip/Green pass.jpg", "2026-11-26", "spring"],
  ["Hiking/Golden larches.jpg", "2026-10-25", "autumn"],
  ["Hiking/Full moon.jpg", "2026-10-24", "night", "portrait"],
  ["Hiking/Early start.jpg", "2026-10-11", "dawn"],
  ["Hiking/The summit.jpg", "2026-10-10", "snow"],
  ["Hiking/Forest trail.jpg", "2026-09-19", "spring", "portrait"],
  ["Summer holiday/From the balcony.jpg", "2026-08-22", "sunset"],
  ["Summer holiday/The bay.jpg", "2026-08-18", "coast"],
  ["Summer holiday/Dunes.jpg", "2026-08-16", "desert"],
  ["Summer holiday/Morning swim.jpg", "2026-08-12", "lake", "portrait"],
  ["Summer holiday/Pink sky.jpg", "2026-08-10", "dawn"],
  ["Summer holiday/First night.jpg", "2026-08-09", "night"],
  ["Camera/Evening walk.jpg", "2026-07-04", "autumn"],
  ["Camera/Midsummer.jpg", "2026-06-21", "sunset", "portrait"],
  ["Camera/Picnic spot.jpg", "2026-05-23", "lake"],
  ["Camera/Valley in May.jpg", "2026-05-09", "spring"],
];

function createSample(...[relativePath, date, scene]: SampleRow): Sample {
  const filePath = path.join(SAMPLE_MEDIA_DIRECTORY, relativePath);
  return { relativePath, filePath, scene, createdAt: Date.parse(`${date}T12:00:00Z`) };
}

/** Newest first. */
export const SAMPLE_VIDEOS = VIDEO_ROWS.map(([relativePath, date, scene, durationSeconds]) => ({
  ...createSample(relativePath, date, scene),
  durationSeconds,
  posterPath: path.join(__dirname, "posters", `${path.parse(relativePath).name}.jpg`),
}));

/** Newest first. */
export const SAMPLE_PHOTOS = PHOTO_ROWS.map(([relativePath, date, scene, orientation]) => ({
  ...createSample(relativePath, date, scene),
  isPortrait: orientation === "portrait",
}));
