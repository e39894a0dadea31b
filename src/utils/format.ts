import { NO_VALUE } from '../constants/labels';
import { HOUR, MINUTE } from './time';

function splitDuration(duration: number): { hours: number; minutes: number } {
  return { hours: Math.floor(duration / HOUR), minutes: Math.floor((duration % HOUR) / MINUTE) };
}

/** `73:05` */
export function formatDuration(duration: number): string {
  const { hours, minutes } = splitDuration(duration);
  return `${hours}:${String(minutes).padStart(2, '0')}`;
}

/** `1 h 50 min ago` */
export function formatAgo(elapsed: number): string {
  if (elapsed < MINUTE) return 'just now';
  const { hours, minutes } = splitDuration(elapsed);
  return joinPresent([hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`, 'ago'], ' ');
}

/** `2,000` */
export function formatWhole(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `1 use`, `5 uses` */
export function formatCount(count: number, noun: string): string {
  return `${formatWhole(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatDecimal(value: number | null): string {
  return value === null ? NO_VALUE : value.toFixed(1);
}

export function formatPercent(value: number | null): string {
  return value === null ? NO_VALUE : `${value}%`;
}

export function joinPresent(
  parts: (string | false | null | undefined)[],
  separator: string,
): string {
  return parts.filter(Boolean).join(separator);
}
