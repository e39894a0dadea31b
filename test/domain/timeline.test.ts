import { timelineOf } from '../../src/domain/timeline';
import type { AttackDraft } from '../../src/types/journal';
import { buildTreatmentUse, parseInstant } from '../support/builders';
import { buildAttackAt } from './fixtures';

const getTitles = (fields: Partial<AttackDraft>) =>
  timelineOf(buildAttackAt('2026-03-10 08:00', fields)).map(({ title }) => title);

describe('timelineOf', () => {
  it('sorts the start, the uses and the end by time', () => {
    const treatments = [
      buildTreatmentUse('Nap', { takenAt: parseInstant('2026-03-10 11:00') }),
      buildTreatmentUse('Tea', { takenAt: parseInstant('2026-03-10 09:00'), dose: '1 cup' }),
      buildTreatmentUse('Ice', { takenAt: parseInstant('2026-03-10 07:00') }),
    ];
    expect(getTitles({ treatments })).toEqual(['Ice', 'Started', 'Tea 1 cup', 'Ended', 'Nap']);
  });

  it('puts a use without takenAt after the start', () => {
    expect(getTitles({ treatments: [buildTreatmentUse('Tea')] })).toEqual([
      'Started',
      'Tea',
      'Ended',
    ]);
  });

  it('has no end event for an ongoing attack', () => {
    expect(getTitles({ endAt: null })).toEqual(['Started']);
  });
});
