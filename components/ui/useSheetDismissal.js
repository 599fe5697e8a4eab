import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/**
 * Closes a sheet on Android's back button, and when another screen covers its own, as after a tap
 * on a reminder. Returns `requestClose`, which calls `confirmClose` first if there is one.
 */
export function useSheetDismissal({ onClose, confirmClose }) {
  // Undefined for a sheet that belongs to no screen.
  const navigation = useContext(NavigationContext);

  async function requestClose() {
    if (!confirmClose || (await confirmClose())) {
      onClose();
    }
  }

  const handleDismissal = useEffectEvent(requestClose);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleDismissal();
      return true;
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => navigation?.addListener('blur', () => handleDismissal()), [navigation]);

  return requestClose;
}
