import { useTranslation } from 'react-i18next';

import { findLanguage } from '../../../services/i18n/languages';
import { useStores } from '../../../stores/AppContext';
import { useOverlays } from '../../common/hooks/useOverlays';
import { useProfile, useUpdateProfile } from '../../common/hooks/useProfile';

const isRightToLeft = (language) => Boolean(findLanguage(language).isRightToLeft);

/** A change of layout direction reloads the app, so it is refused while any data is unwritten. */
export function useChangeLanguage() {
  const { t } = useTranslation();
  const { storage } = useStores();
  const { showToast } = useOverlays();
  const { language: currentLanguage } = useProfile();
  const updateProfile = useUpdateProfile();

  return function changeLanguage(language) {
    // The update also retries every earlier write that failed.
    updateProfile({ language });
    const needsReload = isRightToLeft(language) !== isRightToLeft(currentLanguage);
    if (needsReload && storage.getState().hasUnsavedChanges) {
      updateProfile({ language: currentLanguage });
      showToast({ tone: 'danger', message: t('storage.writeFailed') });
    }
  };
}
