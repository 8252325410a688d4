import { useServices } from '@/services/ServicesContext';
import { showToast, type Toast } from './toastStore';

/** Returns a `showToast` that also plays the haptic feedback for the toast's type. */
export function useHapticToast(): (toast: Toast) => void {
  const { haptics } = useServices();
  return (toast) => {
    haptics.playFeedback(toast.type === 'success' ? 'success' : 'warning');
    showToast(toast);
  };
}
