const MOST_INTERVALS = 3;

/** Evenly spaced whole numbers from 0 that reach `max`, for a chart's axis. */
export function wholeTicks(max: number): number[] {
  const rough = Math.max(1, Math.ceil(max / MOST_INTERVALS));
  const step = rough <= 5 ? rough : Math.ceil(rough / 5) * 5;
  const intervals = Math.max(2, Math.ceil(max / step));
  return Array.from({ length: intervals + 1 }, (_, index) => index * step);
}
