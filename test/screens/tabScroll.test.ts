import { ScrollView } from 'react-native';
import { launchApp } from '../support/launchApp';
import { runAndFlush } from '../support/asyncUpdates';
import { pressControls } from '../support/userActions';

it.each(['Log', 'Patterns'])(
  'pressing the active %s tab scrolls to the top without animation',
  async (tabName) => {
    await launchApp();
    await pressControls('Settings', tabName);
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();
    await pressControls(tabName);
    // useScrollToTop scrolls in the next animation frame.
    await runAndFlush(() => jest.advanceTimersByTimeAsync(20));
    expect(scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ y: 0, animated: false }));
  },
);
