import { useAppStore } from '../../../stores/AppContext';
import { useIsPlanOutdated } from '../../schedule/hooks/useIsPlanOutdated';
import { useReminderToggle } from '../../schedule/hooks/useReminderToggle';
import { useProfile, useUpdateProfile } from '../../common/hooks/useProfile';
import { useDeleteAllData } from './useDeleteAllData';
import { useProfileSummary } from './useProfileSummary';

export function useSettings() {
  const { avoidHerbicides } = useProfile();
  const updateProfile = useUpdateProfile();
  const { themePreference, setThemePreference } = useAppStore('preferences');
  const reminderToggle = useReminderToggle();
  const { isDeleting, requestDeletion } = useDeleteAllData();

  return {
    summary: useProfileSummary(),
    isPlanOutdated: useIsPlanOutdated(),
    avoidHerbicides,
    areRemindersEnabled: reminderToggle.isEnabled,
    themePreference,
    isDeleting,
    onChangeAvoidHerbicides: (value) => updateProfile({ avoidHerbicides: value }),
    onChangeRemindersEnabled: reminderToggle.setEnabled,
    onChangeTheme: setThemePreference,
    onDeleteAllData: requestDeletion,
  };
}
