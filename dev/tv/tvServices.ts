import { startAndroidTvRemote } from "./androidTv/remote";
import { startCastReceiver } from "./cast/receiver";
import { startDlnaRenderer } from "./dlna/renderer";
import { startSamsungRemote } from "./samsung/remote";
import type { SimulatedTv } from "./types";
import { startWebosRemote } from "./webos/remote";

/** The protocols that a TV speaks, each with its quirks. */
export interface TvServices {
  dlna?: Parameters<typeof startDlnaRenderer>[1];
  cast?: Parameters<typeof startCastReceiver>[1];
  androidTv?: Parameters<typeof startAndroidTvRemote>[1];
  samsung?: Parameters<typeof startSamsungRemote>[1];
  webos?: Parameters<typeof startWebosRemote>[1];
}

export async function startTvServices(tv: SimulatedTv, services: TvServices): Promise<void> {
  if (services.dlna) await startDlnaRenderer(tv, services.dlna);
  if (services.cast) await startCastReceiver(tv, services.cast);
  if (services.androidTv) await startAndroidTvRemote(tv, services.androidTv);
  if (services.samsung) await startSamsungRemote(tv, services.samsung);
  if (services.webos) await startWebosRemote(tv, services.webos);
}
