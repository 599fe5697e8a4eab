import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { isPlanOutdated } from '../../domain/schedule/plan';
import { useAppStore } from '../../stores/AppContext';
import { useProfile } from '../shared/hooks/useProfile';
import { Banner } from '../ui';
import { useRegeneratePlan } from './hooks/useRegeneratePlan';

/** Renders nothing unless the profile now gives another plan. */
export function RegenerateOffer() {
  const { t } = useTranslation();
  const profile = useProfile();
  const planProfile = useAppStore('tasks', (state) => state.planProfile);
  const regeneratePlan = useRegeneratePlan();
  const isOutdated = useMemo(
    () => planProfile !== null && isPlanOutdated(planProfile, profile),
    [planProfile, profile],
  );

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
