import { useTranslation } from 'react-i18next';

import { SUBSCRIPTIONS_URL } from '../../services/billing/subscriptionsUrl';
import { useAppStore } from '../../stores/AppContext';
import { useFormatters } from '../common/hooks/useFormatters';
import { useOpenLink } from '../common/hooks/useOpenLink';
import { useOverlays } from '../common/hooks/useOverlays';
import { useIsPremium } from '../common/hooks/useQuota';
import { CardList, Icon, ListRow } from '../ui';

/** The Settings card that shows the user's plan. */
export function PlanSection() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { formatFullDate } = useFormatters();
  const { openPaywall } = useOverlays();
  const { plan, expiresAt } = useAppStore('entitlement', (state) => state.entitlement);
  const isPremium = useIsPremium();

  if (!isPremium) {
    return (
      <CardList>
        <ListRow
          icon="creation"
          tone="premium"
          title={t('premium.freePlan')}
          subtitle={t('premium.upgradeHint')}
          onPress={() => openPaywall({ reason: 'upgrade' })}
        />
      </CardList>
    );
  }
  return (
    <CardList>
      <ListRow
        icon="creation"
        tone="premium"
        title={t('premium.title')}
        subtitle={t(`premium.activePlans.${plan}`, { date: formatFullDate(expiresAt) })}
      />
      <ListRow
        role="link"
        icon="credit-card-outline"
        tone="neutral"
        title={t('premium.manage')}
        trailing={<Icon name="open-in-new" size={20} color="secondaryText" />}
        onPress={() => openLink(SUBSCRIPTIONS_URL)}
      />
    </CardList>
  );
}
