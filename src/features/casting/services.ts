/** The platform services that casting needs. */

export interface ServedFile {
  /** `/<random token>.<extension>`, ASCII letters and digits only. */
  urlPath: string;
  /** Absolute path. The file may be created after the server has started. */
  filePath: string;
  mimeType: string;
  headers: Record<string, string>;
}

/** Serves exactly the given files, in place, with HEAD and range support. One instance at a time. */
export interface FileServer {
  /**
   * Replaces any running instance and resolves with its port. The file list is fixed until the
   * next start. `port` 0 picks a free one.
   */
  start(options: { host: string; port: number; files: ServedFile[] }): Promise<number>;
  /** Idempotent. Closes open connections. */
  stop(): Promise<void>;
}

export interface SessionNotification {
  title: string;
  description: string;
}

/**
 * Keeps the app running during a session: a foreground service on Android, whose notification
 * opens `SESSION_URL`, and a screen wake lock on iOS.
 */
export interface BackgroundTask {
  /** Updates the notification if the task is already running. */
  start(notification: SessionNotification): Promise<void>;
  /** Idempotent. */
  stop(): Promise<void>;
}

/** Deep link to the screen of the active session. */
export const SESSION_URL = "sofabeam://session";
