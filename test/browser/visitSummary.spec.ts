import { expectAccessibleNames, expectVisible } from './support/assertions';
import { buildAttack, buildAttackOnDay } from './support/builders';
import { test } from './support/fixtures';

const ATTACKS_SINCE_JANUARY = [
  buildAttack('2026-01-25T08:00:00Z', { triggers: ['Wine'] }),
  buildAttack('2026-03-10T20:00:00Z', {
    end: '2026-03-11T06:00:00Z',
    severity: 8,
    locations: ['left'],
    triggers: ['Stress', 'Sleep loss'],
    symptoms: ['Nausea'],
    treatments: [
      { name: 'Sumatriptan', helped: 'yes' },
      { name: 'Sumatriptan', helped: 'partly' },
    ],
  }),
  buildAttack('2026-05-04T08:00:00Z', {
    end: '2026-05-04T13:00:00Z',
    triggers: ['Stress', 'Sleep loss'],
    symptoms: ['Nausea'],
    treatments: [{ name: 'Sumatriptan' }],
  }),
  buildAttack('2026-05-20T08:00:00Z', { severity: 2, triggers: ['Stress'] }),
  buildAttackOnDay(3),
];

test.describe('with attacks since 25 January, the visit summary', () => {
  test.beforeEach(async ({ app }) => {
    await app.openJournal(ATTACKS_SINCE_JANUARY);
    await app.openTab('Patterns');
    await app.tapButtons('Visit summary');
  });

  test('lists three whole months and the current month by default', async ({ app }) => {
    await expectVisible(app.getHeading('1 March 2026 to today'));
    await expectAccessibleNames(app.getByRole('row', /: Attacks /), [
      'Jun 2026 so far: Attacks 1, Hours 2.0, Severity 5.0',
      'May 2026: Attacks 2, Hours 7.0, Severity 3.5',
      'Apr 2026: Attacks 0, Hours 0.0, Severity —',
      'Mar 2026: Attacks 1, Hours 10.0, Severity 8.0',
    ]);
  });

  test('aggregates its figures over the whole period', async ({ app }) => {
    await app.expectFigures(
      'Median duration: 3:30',
      'Sumatriptan: 3 uses on 2 days, 2 rated, 75% helped',
      'Stress: 3 (75%)',
      'Sleep loss + Stress: 2',
      'Nausea: 2 (50%)',
      'Left: 1 (25%)',
    );
  });

  test('averages only the whole months after January', async ({ app }) => {
    await app.getRadio('6 months').click();
    await app.expectTexts('Average of February 2026 to May 2026');
    await app.expectFigures('Attack days: 1.0 a month', 'Medicine days: 0.5 a month');
  });

  test('marks January as partial and shows "—" for earlier months', async ({ app }) => {
    await app.getRadio('6 months').click();
    await app.tapButtons('View as table');
    await expectVisible(
      app.getByRole('row', 'Jan 2026 from 25 Jan: Attack days 1, Medicine days 0'),
      app.getByRole('row', 'Dec 2025: Attack days —, Medicine days —'),
      app.getByRole('row', 'Dec 2025: Attacks —, Hours —, Severity —'),
    );
  });
});

test('monthly averages are "—" until a whole month follows the first attack', async ({ app }) => {
  await app.openJournal([buildAttack('2026-05-20T08:00:00Z')]);
  await app.openTab('Patterns');
  await app.tapButtons('Visit summary');
  await app.expectFigures(/^Attack days: —/, /^Medicine days: —/);
});
