import { create } from 'zustand';

export interface Toast {
  id: number;
  message: string;
  onUndo?: () => void;
}

export const useToast = create<Toast | null>(() => null);

export function showToast(message: string, onUndo?: () => void): void {
  useToast.setState((last) => ({ id: (last?.id ?? 0) + 1, message, onUndo }), true);
}

export function hideToast(): void {
  useToast.setState(null, true);
}

export function hideToastWithMessage(message: string): void {
  if (useToast.getState()?.message === message) hideToast();
}
