import { AccessibilityInfo } from 'react-native';
import { buildDraft, buildTreatmentUse } from '../support/builders';
import { buildOngoingDraft, launchApp } from '../support/launchApp';
import { LOG_ROW, queryNativeViews } from '../support/screenQueries';
import { emitReduceMotionChange } from '../support/systemEvents';
import { pressControls } from '../support/userActions';

describe('haptics', () => {
  it.each([
    ['Increase severity', 'choice'],
    ['Neck', 'choice'],
    ['Save', 'save'],
  ])('confirm "%s" in Quick log as a %s', async (name, expected) => {
    const { device } = await launchApp();
    await pressControls('Log attack', name);
    expect(device.haptic.mock.calls).toEqual([[expected]]);
  });

  it('play once for a rating, which is both a choice and a write', async () => {
    const attacks = [buildOngoingDraft({ treatments: [buildTreatmentUse('Sleep')] })];
    const { device } = await launchApp({ attacks });
    await pressControls('End now');
    device.haptic.mockClear();
    await pressControls('Yes');
    expect(device.haptic.mock.calls).toEqual([['choice']]);
  });

  it('do not play on navigation', async () => {
    const { device } = await launchApp();
    await pressControls('Log attack', 'More details', 'Cancel', 'Patterns');
    expect(device.haptic).not.toHaveBeenCalled();
  });

  it('do not play for a failed save', async () => {
    const { device, store } = await launchApp();
    store.failNextWrite();
    await pressControls('Log attack', 'Save');
    expect(device.haptic).not.toHaveBeenCalled();
  });
});

describe('reduced motion', () => {
  const getStackAnimations = () =>
    queryNativeViews('RNSScreen').flatMap(({ props }) => props.stackAnimation ?? []);

  it('disables stack animations when enabled at launch', async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);
    await launchApp({ attacks: [buildDraft()] });
    await pressControls(LOG_ROW, 'Edit');
    expect(getStackAnimations()).toEqual(['none', 'none', 'none']);
  });

  it('disables stack animations when enabled while the app runs', async () => {
    await launchApp();
    await pressControls('Log attack');
    expect(getStackAnimations()).not.toContain('none');
    await emitReduceMotionChange(true);
    expect(getStackAnimations()).toEqual(['none', 'none']);
  });
});
