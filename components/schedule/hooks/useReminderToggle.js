import { useTranslation } from 'react-i18next';

import { useAppStore, useServices, useStores } from '../../../stores/AppContext';
import { useOverlays } from '../../common/hooks/useOverlays';

/**
 * The switch for all task reminders. `isEnabled` needs both the preference and the system's
 * permission, which `setEnabled(true)` requests. `needsPermission` is the preference without it.
 */
export function useReminderToggle() {
  const { t } = useTranslation();
  const { notifier, device } = useServices();
  const stores = useStores();
  const { confirmAction } = useOverlays();
  const isPreferred = useAppStore('preferences', (state) => state.areRemindersEnabled);
  const hasPermission = useAppStore('tasks', (state) => state.hasNotificationPermission);

  async function requestPermission() {
    const isGranted = await notifier.requestPermission();
    stores.tasks.getState().setNotificationPermission(isGranted);
    return isGranted;
  }

  async function offerSystemSettings() {
    const shouldOpenSettings = await confirmAction({
      title: t('schedule.reminders.name'),
      message: t('schedule.reminders.denied'),
      confirmLabel: t('common.openSettings'),
      variant: 'primary',
    });
    if (shouldOpenSettings) await device.openSystemSettings();
  }

  async function setEnabled(isEnabled) {
    stores.preferences.getState().setRemindersEnabled(isEnabled);
    if (!isEnabled || hasPermission) return;
    const isGranted = await requestPermission();
    if (!isGranted) await offerSystemSettings();
  }

  return {
    isEnabled: isPreferred && hasPermission,
    needsPermission: isPreferred && !hasPermission,
    setEnabled,
    requestPermission,
  };
}
