import { screen } from '@testing-library/react-native';
import { buildDraft, parseInstant } from '../support/builders';
import { buildOngoingDraft, launchApp } from '../support/launchApp';
import { LOG_ROW } from '../support/screenQueries';
import { enterText, pressControls } from '../support/userActions';

/** Returns the severity of each row in order, the pinned attack first. */
const getRowSeverities = () =>
  screen
    .getAllByRole('button', { name: LOG_ROW })
    .map((row) => Number(/\d+/.exec(row.props.accessibilityLabel)));

const queryClearFilter = () => screen.queryByRole('button', { name: 'Clear filter' });

it('lists the ongoing attack once', async () => {
  await launchApp({ attacks: [buildDraft({ severity: 2 }), buildOngoingDraft({ severity: 9 })] });
  expect(getRowSeverities()).toEqual([9, 2]);
});

it('lists attacks with the same start newest entry first', async () => {
  await launchApp({ attacks: [2, 9, 4].map((severity) => buildDraft({ severity })) });
  expect(getRowSeverities()).toEqual([4, 9, 2]);
});

it('omits the year from a row, because its month header shows it', async () => {
  await launchApp({ attacks: [buildDraft({ startAt: parseInstant('2025-12-28 15:00') })] });
  expect(screen.getByText('Sun 28 Dec · 15:00')).toBeOnTheScreen();
});

it("dates only those times in the detail that are not on the start's day", async () => {
  await launchApp({ attacks: [buildDraft({ startAt: parseInstant('2026-03-10 23:00') })] });
  await pressControls(LOG_ROW);
  expect(screen.getByLabelText('Started, 23:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ended, 11 Mar, 01:00')).toBeOnTheScreen();
});

describe('a trigger filter', () => {
  const ONGOING = 9;
  const attacks = [
    buildDraft({ severity: 1, triggers: ['Wine'], startAt: parseInstant('2026-02-10 08:00') }),
    buildDraft({ severity: 2, triggers: ['Wine'] }),
    buildDraft({ severity: 3, triggers: ['Noise'] }),
    buildOngoingDraft({ severity: ONGOING, triggers: ['Noise'] }),
  ];

  async function filterByTrigger(name: string) {
    await launchApp({ attacks });
    await pressControls('Patterns', new RegExp(`^${name}: `));
    expect(screen.getByText(`${name} · March 2026`)).toBeOnTheScreen();
  }

  it('lists a matching ongoing attack as a row as well as pinned', async () => {
    await filterByTrigger('Noise');
    expect(getRowSeverities()).toEqual([ONGOING, ONGOING, 3]);
  });

  it('only pins an ongoing attack that does not match', async () => {
    await filterByTrigger('Wine');
    expect(getRowSeverities()).toEqual([ONGOING, 2]);
  });

  it('is cleared by one press', async () => {
    await filterByTrigger('Wine');
    await pressControls('Clear filter');
    expect(getRowSeverities()).toEqual([ONGOING, 3, 2, 1]);
  });

  it('is cleared by saving a new attack', async () => {
    await filterByTrigger('Wine');
    await pressControls('Log attack', 'End and continue', 'Save');
    expect(queryClearFilter()).not.toBeOnTheScreen();
    expect(getRowSeverities()).toEqual([5, ONGOING, 3, 2, 1]);
  });

  it('is kept after editing an attack', async () => {
    await filterByTrigger('Wine');
    await pressControls(/^Severity 2, /, 'Edit', 'Neck', 'Save', 'Back');
    expect(queryClearFilter()).toBeOnTheScreen();
  });

  it.each([
    { change: 'deleted', path: ['Delete', 'Delete'] },
    { change: 'merged into another', path: ['Merge', /^Noise/, 'Merge'] },
  ])('is cleared when its trigger is $change', async ({ path }) => {
    await filterByTrigger('Wine');
    await pressControls('Settings', 'Manage lists', /^Wine/, ...path, 'Back', 'Log');
    expect(queryClearFilter()).not.toBeOnTheScreen();
    expect(getRowSeverities()).toEqual([ONGOING, 3, 2, 1]);
  });

  it('shows the new name when its trigger is renamed', async () => {
    await filterByTrigger('Wine');
    await pressControls('Settings', 'Manage lists', /^Wine/, 'Rename');
    await enterText('Name', 'Merlot');
    await pressControls('Save', 'Back', 'Log');
    expect(screen.getByText('Merlot · March 2026')).toBeOnTheScreen();
  });
});
