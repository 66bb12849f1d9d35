import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useHasOpenModal } from '../../components/modalStack';

/** Calls `onDismiss` for Android's back button and the browser's Escape key, unless a modal is open. */
export function useDismissKey(onDismiss: () => void): void {
  const hasOpenModal = useHasOpenModal();

  useEffect(() => {
    if (hasOpenModal) return;
    if (Platform.OS !== 'web') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onDismiss();
        return true;
      });
      return () => subscription.remove();
    }

    function handleKeyDown({ key }: KeyboardEvent): void {
      if (key === 'Escape') onDismiss();
    }
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [hasOpenModal, onDismiss]);
}
