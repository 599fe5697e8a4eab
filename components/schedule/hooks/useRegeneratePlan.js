import { useTranslation } from 'react-i18next';

import { useStores } from '../../../stores/AppContext';
import { useOverlays } from '../../common/hooks/useOverlays';
import { useProfile } from '../../common/hooks/useProfile';

export function useRegeneratePlan() {
  const { t } = useTranslation();
  const stores = useStores();
  const profile = useProfile();
  const { showToast } = useOverlays();

  return function regeneratePlan() {
    stores.tasks.getState().regeneratePlan(profile, new Date());
    showToast({ message: t('schedule.regenerate.done') });
  };
}
