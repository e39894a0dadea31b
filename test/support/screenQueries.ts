import { screen, within } from '@testing-library/react-native';
import { Modal, type View } from 'react-native';

export type TestElement = typeof screen.root;
export type AccessibleName = string | RegExp;

/** Matches the accessible name of any Log row, including the pinned one. */
export const LOG_ROW = /^Severity \d+, /;

export const queryDialogs = () => screen.UNSAFE_queryAllByType(Modal);

/** Returns queries scoped to the topmost dialog, or to the screen if no dialog is open. */
export function getActiveScope() {
  const dialog = queryDialogs().at(-1);
  return dialog ? within(dialog) : screen;
}

export function getControl(name: AccessibleName): TestElement {
  return getActiveScope().getByRole(/^(button|checkbox|radio|switch|tab)$/, { name });
}

export const getButton = (name: AccessibleName) => getActiveScope().getByRole('button', { name });

export const getChip = (name: AccessibleName) => getActiveScope().getByRole('checkbox', { name });

export const queryHeading = (name: AccessibleName) => screen.queryByRole('heading', { name });

/** Returns the innermost element labelled `label`: a sheet can share its label with a field. */
export function getField(label: string): TestElement {
  return getActiveScope().getAllByLabelText(label).at(-1)!;
}

export function getTextContent(node: TestElement | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Returns the text inside `view`, the value of a ref. */
export function getViewText(view: View): string {
  return getTextContent(screen.UNSAFE_root.find((node: TestElement) => node.instance === view));
}

/** Returns the host elements of the native component `componentName`, such as `RNCSlider`. */
export function queryNativeViews(componentName: string): TestElement[] {
  return screen.UNSAFE_root.findAll((node: TestElement) => node.type === componentName);
}

export function getNativeView(componentName: string): TestElement {
  const views = queryNativeViews(componentName);
  if (views.length !== 1) throw new Error(`Expected 1 ${componentName}, found ${views.length}.`);
  return views[0]!;
}
