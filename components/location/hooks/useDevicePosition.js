import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useServices } from '../../../stores/AppContext';

/** `status` is `idle`, `locating`, `located`, `denied` or `failed`. */
export function useDevicePosition(onLocated) {
  const navigation = useNavigation();
  const { device, location } = useServices();
  const [status, setStatus] = useState('idle');

  async function locateDevice() {
    setStatus('locating');
    const result = await location.getApproximatePosition();
    setStatus(result.status);
    // The user may have searched or skipped in the meantime.
    if (result.status === 'located' && navigation.isFocused()) {
      onLocated(result.position);
    }
  }

  // The permission may have been granted by the time that the user returns.
  function openSettings() {
    setStatus('idle');
    device.openSystemSettings();
  }

  return { status, locateDevice, openSettings };
}
