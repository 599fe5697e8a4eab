import { useTranslation } from 'react-i18next';

import { Banner } from '../ui';
import { useIsPlanOutdated } from './hooks/useIsPlanOutdated';
import { useRegeneratePlan } from './hooks/useRegeneratePlan';

/** Renders nothing unless the profile now gives another plan. */
export function RegenerateOffer() {
  const { t } = useTranslation();
  const isOutdated = useIsPlanOutdated();
  const regeneratePlan = useRegeneratePlan();

  if (!isOutdated) return null;

  return (
    <Banner
      tone="warning"
      icon="calendar-refresh"
      message={t('schedule.regenerate.offer')}
      detail={t('schedule.regenerate.detail')}
      actionLabel={t('schedule.regenerate.action')}
      onAction={regeneratePlan}
    />
  );
}
