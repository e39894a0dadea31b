import { create } from 'zustand';

/** How many forms and dialogs are open. A reload would lose what they hold. */
export const useOpenForms = create<number>(() => 0);

/** An effect: it counts a form as open until its clean-up runs. */
export function markFormOpen(): () => void {
  useOpenForms.setState((count) => count + 1);
  return () => useOpenForms.setState((count) => count - 1);
}
