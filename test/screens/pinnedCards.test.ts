import { screen } from '@testing-library/react-native';
import { HOUR } from '../../src/utils/time';
import { buildTreatmentUse } from '../support/builders';
import { buildOngoingDraft, launchApp, NOW } from '../support/launchApp';
import { queryHeading } from '../support/screenQueries';
import { pickDateTime, pressControls } from '../support/userActions';

describe('an attack that started 26 hours ago', () => {
  function launchWithUse(takenAt: number | null) {
    const treatments = [buildTreatmentUse('Sumatriptan', { takenAt })];
    return launchApp({ attacks: [buildOngoingDraft({ startAt: NOW - 26 * HOUR, treatments })] });
  }

  it('reports a use without a time instead of "None in the past 24 h"', async () => {
    await launchWithUse(null);
    await pressControls('Add treatment');
    expect(screen.getByText('1 use with no time')).toBeOnTheScreen();
  });

  it('reports no recent use for one taken 25 hours ago', async () => {
    await launchWithUse(NOW - 25 * HOUR);
    await pressControls('Add treatment');
    expect(screen.getByText('None in the past 24 h')).toBeOnTheScreen();
  });

  it("includes the date in the rating question for yesterday's use", async () => {
    await launchWithUse(NOW - 25 * HOUR);
    await pressControls('End now');
    expect(screen.getByText('Did Sumatriptan at 11:00 on 14 Mar help?')).toBeOnTheScreen();
  });

  it('stops asking for the end once it has been corrected', async () => {
    await launchWithUse(null);
    await pressControls('End now', 'Set the end');
    await pickDateTime('End', '2026-03-15 11:00');
    await pressControls('Save');
    expect(screen.queryByText('When did it end?')).not.toBeOnTheScreen();
  });
});

describe('under a trigger filter, the Ended card', () => {
  beforeEach(() => launchApp({ attacks: [buildOngoingDraft({ triggers: ['Wine'] })] }));

  it('is hidden if the attack ended before the filter was set', async () => {
    await pressControls('End now', 'Patterns', 'Wine: 1 (100%)');
    expect(queryHeading('Ended')).not.toBeOnTheScreen();
  });

  it('returns when the filter is cleared', async () => {
    await pressControls('End now', 'Patterns', 'Wine: 1 (100%)', 'Clear filter');
    expect(queryHeading('Ended')).toBeOnTheScreen();
  });

  it('shows if the attack ends while the filter is set', async () => {
    await pressControls('Patterns', 'Wine: 1 (100%)', 'End now');
    expect(queryHeading('Ended')).toBeOnTheScreen();
  });
});
