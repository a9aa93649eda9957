/** `H+:MM:SS`, then an optional fraction as `.F+` or `.F0/F1`. Some renderers omit the hours. */
const TIME_PATTERN = /^\+?(?:(\d{1,4}):)?(\d{1,2}):(\d{1,2})(?:[.,](\d{1,9})(?:\/(\d{1,9}))?)?$/;

/** Returns milliseconds, or null for anything that is not a time, such as `NOT_IMPLEMENTED`. */
export function parseUpnpTime(text: string): number | null {
  const match = TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, hours = "0", minutes, seconds, numerator = "0", denominator] = match;
  const fraction = Number(numerator) / (Number(denominator) || 10 ** numerator.length);
  const wholeSeconds = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  return Math.round((wholeSeconds + fraction) * 1000);
}

/** Formats as `H:MM:SS`, rounded down. Some renderers reject a fraction. */
export function formatUpnpTime(timeMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(timeMs / 1000));
  const minutes = String(Math.floor(totalSeconds / 60) % 60).padStart(2, "0");
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return `${Math.floor(totalSeconds / 3600)}:${minutes}:${seconds}`;
}
