import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Renders `children` at low priority, after its siblings. For content that starts off screen. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children, null);
}
