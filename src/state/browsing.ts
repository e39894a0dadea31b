import { create } from 'zustand';
import type { Instant, Month } from '../types/journal';

export type LogFilter =
  { kind: 'trigger'; month: Month; triggerId: string } | { kind: 'day'; day: Instant };

export type LogView = { kind: 'all' } | { kind: 'search'; query: string } | LogFilter;

interface Browsing {
  logView: LogView;
  /** Null follows the current month. */
  month: Month | null;
}

export const WHOLE_LOG: LogView = { kind: 'all' };

/** Where in the journal the person is looking. */
export const useBrowsing = create<Browsing>(() => ({ logView: WHOLE_LOG, month: null }));

export function isLogFilter(view: LogView): view is LogFilter {
  return view.kind === 'trigger' || view.kind === 'day';
}

export function showInLog(logView: LogView): void {
  useBrowsing.setState({ logView });
}

export function showWholeLog(): void {
  showInLog(WHOLE_LOG);
}

export function dropFilterOn(itemId: string): void {
  const { logView } = useBrowsing.getState();
  if (logView.kind === 'trigger' && logView.triggerId === itemId) showWholeLog();
}

export function selectMonth(month: Month | null): void {
  useBrowsing.setState({ month });
}

export function resetBrowsing(): void {
  useBrowsing.setState(useBrowsing.getInitialState());
}
