import { useTranslation } from 'react-i18next';

import { useServices } from '../../../stores/AppContext';
import { useOverlays } from './useOverlays';

export function useOpenLink() {
  const { t } = useTranslation();
  const { device } = useServices();
  const { showToast } = useOverlays();

  return async function openLink(url) {
    try {
      await device.openUrl(url);
    } catch {
      showToast({ tone: 'danger', message: t('about.linkFailed') });
    }
  };
}
