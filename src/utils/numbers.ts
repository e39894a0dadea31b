export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

// Scaling before dividing keeps an exact half exact: 29 / 200 * 100 is 14.4999… in floating point.
export function percent(part: number, whole: number): number {
  return Math.round((part * 100) / whole);
}

/** The ratio of two whole numbers to one decimal, with halves rounded up. */
export function tenths(dividend: number, divisor: number): number {
  return Math.round((dividend * 10) / divisor) / 10;
}

/** The mean of whole numbers, to one decimal. */
export function mean(values: readonly number[]): number | null {
  return values.length === 0 ? null : tenths(sum(values), values.length);
}

export function median(values: readonly number[]): number | null {
  const sorted = [...values].sort((a, b) => a - b);
  const lower = sorted[Math.ceil(sorted.length / 2) - 1];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}
