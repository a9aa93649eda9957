import type { MediaPermission } from "./types";

export function allowsReading(permission: MediaPermission | null): boolean {
  return permission === "granted" || permission === "limited";
}
