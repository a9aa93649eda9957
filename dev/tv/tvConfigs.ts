import type { TvServices } from "./tvServices";

export interface TvConfig {
  name: string;
  maxVolume?: number;
  services: TvServices;
}

export const DEFAULT_TVS: TvConfig[] = [
  { name: "Living room TV", services: { dlna: {}, samsung: {} } },
  { name: "Bedroom", services: { dlna: {}, webos: {} } },
  { name: "Den Google TV", services: { cast: {}, androidTv: {} } },
  { name: "Kitchen display", services: { cast: {} } },
  { name: "Study media centre", services: { dlna: {} } },
];
