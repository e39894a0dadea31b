import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { buildDraft, buildTreatmentUse } from '../support/builders';
import { buildOngoingDraft, launchApp } from '../support/launchApp';
import { getField, LOG_ROW, queryHeading } from '../support/screenQueries';
import { enterText, pressControls } from '../support/userActions';

const MARKER = 'Zebra';
const MARKED_FIELDS = {
  triggers: [`${MARKER} trigger`],
  symptoms: [`${MARKER} symptom`],
  treatments: [buildTreatmentUse(`${MARKER} treatment`)],
  notes: `${MARKER} notes`,
};
const attacks = [buildDraft(MARKED_FIELDS)];

async function deleteAllData() {
  await pressControls('Settings', 'Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressControls('Delete everything');
  expect(screen.getByText('No attacks logged yet')).toBeOnTheScreen();
}

/** Serializes the keys and results of cached queries, and the state of cached mutations. */
function serializeCaches(): string {
  const client: QueryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
  const queries = client.getQueryCache().getAll();
  const mutations = client.getMutationCache().getAll();
  return JSON.stringify({
    queries: queries.map(({ queryKey, state }) => ({ queryKey, data: state.data })),
    mutations: mutations.map(({ state }) => state),
  });
}

describe('Delete all data', () => {
  it('leaves no journal text in the query and mutation caches', async () => {
    await launchApp({ attacks });
    await pressControls(LOG_ROW, 'Edit', 'Neck', 'Save', 'Back', 'Search');
    await enterText('Search', MARKER);
    await pressControls('Patterns', 'Visit summary', 'Back', 'Previous month');
    expect(serializeCaches()).toContain(MARKER);

    await deleteAllData();
    expect(serializeCaches()).not.toContain(MARKER);
  });

  it('clears the Log filter', async () => {
    await launchApp({ attacks });
    await pressControls('Patterns', `${MARKER} trigger: 1 (100%)`);
    await deleteAllData();
    expect(screen.queryByRole('button', { name: 'Clear filter' })).not.toBeOnTheScreen();
  });

  it('clears the search text', async () => {
    await launchApp({ attacks });
    await pressControls('Search');
    await enterText('Search', MARKER);
    await deleteAllData();
    await pressControls('Search');
    expect(getField('Search')).toHaveDisplayValue('');
  });

  it('resets Patterns to an empty current month', async () => {
    await launchApp({ attacks });
    await pressControls('Patterns', 'Previous month');
    await deleteAllData();
    await pressControls('Patterns');
    expect(queryHeading('March 2026')).toBeOnTheScreen();
    expect(screen.getByText('No attacks in this month.')).toBeOnTheScreen();
  });

  it('leaves no earlier draft or item in Quick log', async () => {
    await launchApp({ attacks });
    await pressControls('Log attack', 'More details');
    await enterText('Notes', MARKER);
    await pressControls('Save');
    await deleteAllData();
    await pressControls('Log attack', 'More details');
    expect(getField('Notes')).toHaveDisplayValue('');
    expect(screen.queryAllByText(MARKER, { exact: false }).length).toBe(0);
  });

  it('removes the Ended card', async () => {
    await launchApp({ attacks: [buildOngoingDraft(MARKED_FIELDS)] });
    await pressControls('End now');
    await deleteAllData();
    expect(queryHeading('Ended')).not.toBeOnTheScreen();
  });

  it('removes a pending Undo', async () => {
    await launchApp({ attacks: [buildOngoingDraft()] });
    await pressControls('Add treatment', 'Ibuprofen');
    expect(screen.getByText('Undo')).toBeOnTheScreen();
    await deleteAllData();
    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });
});
