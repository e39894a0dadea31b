import { useState, type ReactElement, type ReactNode } from 'react';
import { TextButton } from './TextButton';

/** As many entries as can be taken in at a glance. */
export const SHORT_LIST = 12;

interface ShowAllProps<Value> {
  values: readonly Value[];
  limit?: number;
  /** Values that show even when they are past the limit. */
  always?: readonly Value[];
  children: (shown: readonly Value[]) => ReactNode;
}

/** Keeps the tail of a long list behind a button. */
export function ShowAll<Value>({
  values,
  limit = SHORT_LIST,
  always,
  children,
}: ShowAllProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const few = values.filter((value, index) => index < limit || always?.includes(value));

  return (
    <>
      {children(isOpen ? values : few)}
      {few.length < values.length && (
        <TextButton
          small
          label={isOpen ? 'Show fewer' : 'Show all'}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        />
      )}
    </>
  );
}
