/** Selects the simulation, so each browser profile has its own network and TVs. */
export const SIMULATION_COOKIE = "sofabeam_simulation";

/** A socket with the "simulation" channel only. */
export const CONTROL_SOCKET_PATH = "/host/control";

/** A socket with the phone's services too. Closing it is like killing the app. */
export const PHONE_SOCKET_PATH = "/host/phone";

/** Like the control socket, but reports service calls and starts with no TV. */
export const TEST_SOCKET_PATH = "/host/test";

export const getAssetFileUrl = (assetId: string) => `/host/assets/${assetId}/file`;

export const getAssetPosterUrl = (assetId: string) => `/host/assets/${assetId}/poster`;

/** The host ignores the query, which only gives each item on the TV a distinct URL. */
export const getTvMediaUrl = (tvName: string, mediaUrl: string) =>
  `/host/tvs/${encodeURIComponent(tvName)}/media?${new URLSearchParams({ mediaUrl })}`;
