import { buildDraft, buildTreatmentUse, parseInstant } from '../support/builders';
import { launchApp } from '../support/launchApp';
import { getField, LOG_ROW } from '../support/screenQueries';
import { enterText, pressControls } from '../support/userActions';

it('restores the doses, times and ratings of a treatment that is selected again', async () => {
  const uses = [
    buildTreatmentUse('Sumatriptan', { dose: '50 mg', helped: 'no' }),
    buildTreatmentUse('Sumatriptan', { dose: '100 mg', takenAt: parseInstant('2026-03-10 09:30') }),
  ];
  const { readAttacks } = await launchApp({ attacks: [buildDraft({ treatments: uses })] });
  await pressControls(LOG_ROW, 'Edit', 'Sumatriptan', 'Sumatriptan', 'Save');
  expect(await readAttacks()).toMatchObject([{ treatments: uses }]);
});

it('keeps the text in "+ Add" when a chip is deselected', async () => {
  await launchApp();
  await pressControls('Log attack', 'Stress');
  await enterText('Add trigger', 'Red wine');
  await pressControls('Stress');
  expect(getField('Add trigger')).toHaveDisplayValue('Red wine');
});
