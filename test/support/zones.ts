/** Defined by zoneEnvironment.js. */
declare function setProcessTimeZone(timeZone: string): void;

/** Returns the canonical name of `timeZone`, or of the process time zone if it is omitted. */
function resolveTimeZone(timeZone?: string): string {
  return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
}

const initialTimeZone = resolveTimeZone();

/** Sets the process time zone until the end of the current test. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
  if (resolveTimeZone() !== resolveTimeZone(timeZone)) {
    throw new Error(`Expected time zone ${timeZone}, but the process uses ${resolveTimeZone()}`);
  }
}

afterEach(() => setProcessTimeZone(initialTimeZone));
