import { durationOf } from '../../domain/attackTimes';
import type { Attack, Instant } from '../../types/journal';
import type { DateFormats } from '../../utils/dateFormats';
import { formatDuration, joinPresent } from '../../utils/format';

export function durationText(attack: Attack): string {
  return attack.endAt === null ? 'Ongoing' : formatDuration(durationOf(attack, attack.endAt));
}

/** A row as a screen reader says it. `elapsed` is the running time of a pinned attack. */
export function spokenAttack(
  attack: Attack,
  formats: DateFormats,
  today: Instant,
  elapsed?: string,
): string {
  return joinPresent(
    [
      `Severity ${attack.severity}`,
      formats.day(attack.startAt, today),
      formats.time(attack.startAt),
      durationText(attack),
      elapsed,
      ...attack.triggers.map(({ name }) => name),
    ],
    ', ',
  );
}
