import { useAppStore } from '../../../stores/AppContext';
import { useProfile, useUpdateProfile } from '../../shared/hooks/useProfile';
import { useDeleteAllData } from './useDeleteAllData';
import { useProfileSummary } from './useProfileSummary';

export function useSettings() {
  const { avoidHerbicides } = useProfile();
  const updateProfile = useUpdateProfile();
  const { themePreference, setThemePreference } = useAppStore('preferences');
  const { isDeleting, requestDeletion } = useDeleteAllData();

  return {
    summary: useProfileSummary(),
    avoidHerbicides,
    themePreference,
    isDeleting,
    onChangeAvoidHerbicides: (value) => updateProfile({ avoidHerbicides: value }),
    onChangeTheme: setThemePreference,
    onDeleteAllData: requestDeletion,
  };
}
