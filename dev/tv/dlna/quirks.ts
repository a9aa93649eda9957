/** Ways in which real renderers differ. All but `port` and `udn` may change while one runs. */
export interface DlnaQuirks {
  port?: number;
  /** With its `uuid:` prefix. Derived from the TV's name by default. */
  udn?: string;

  ignoresSearches?: boolean;
  /** The host in the LOCATION header, in place of the TV's address. */
  locationHost?: string;
  /** The version of the device and service types. */
  version?: number;
  /** The renderer is inside the `deviceList` of another device. */
  isEmbedded?: boolean;
  controlUrlStyle?: "relative" | "rooted" | "absolute" | "urlBase";
  /** The host in absolute control URLs and in URLBase, in place of the TV's address. */
  controlHost?: string;
  /** Empty for a TV that does not say, or only audio types for a speaker. */
  sinkMimeTypes?: string[];
  /** Drops a connection when a second request arrives on it. */
  dropsReusedConnections?: boolean;
  /** The UPnP error code that each named action fails with. */
  faults?: Record<string, number>;

  /** What SetAVTransportURI does until the previous item has been stopped: fail, or nothing. */
  loadBeforeStop?: 701 | 705 | "ignored";
  /** While paused, acknowledges a new URI and reports it, but keeps the previous video. */
  ignoresLoadWhilePaused?: boolean;
  /** Stays TRANSITIONING for this long after Stop, and answers 701 to a load meanwhile. */
  stopDurationMs?: number;
  /** Stays TRANSITIONING for this long after a load, and answers 701 to Play meanwhile. */
  loadDurationMs?: number;
  /** Answers 701 to Stop when nothing is loaded. */
  rejectsIdleStop?: boolean;
  /** Starts playing on SetAVTransportURI, and then answers 701 to Play. */
  playsOnLoad?: boolean;
  /** Answers 714 to metadata with any other MIME type. Empty metadata is always accepted. */
  acceptedMimeTypes?: string[];
  /** Seeks only if both the metadata and a HEAD response carry `DLNA.ORG_OP=01`. */
  requiresSeekFlag?: boolean;
  /** Reported as both position and duration, such as `NOT_IMPLEMENTED`. */
  reportedTime?: string;
  /** The state after the last frame. Times are zero, except with PLAYING. */
  endState?: "STOPPED" | "NO_MEDIA_PRESENT" | "PLAYING";
  /** Reports PLAYING but never leaves 0:00. */
  isStuckAtStart?: boolean;
  reportsPhotoAsStopped?: boolean;
  /** Shows its first photo only on a second Play, and reports no URI for a photo. */
  needsSecondPlayForPhoto?: boolean;

  /** Acknowledges SetVolume without applying it, like a TV that feeds a soundbar. */
  ignoresVolume?: boolean;
  /** Rounds an odd level down to the even one below it. */
  roundsVolumeDown?: boolean;
  /** Does not list SetVolume in its service description. */
  hasFixedVolume?: boolean;
}
