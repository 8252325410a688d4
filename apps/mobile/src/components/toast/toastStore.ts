import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export type ToastAction = { label: string; opensEntry?: boolean; onPress: () => void };
export type Toast = { type: 'success' | 'error'; message: string; actions?: ToastAction[] };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `toast` on the focused screen, in place of any earlier one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
