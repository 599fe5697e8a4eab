import { useTranslation } from 'react-i18next';

import { getRequestLimitResetTime } from '../../../domain/premium/requestLimit';
import { SPACING } from '../../../styles/tokens';
import { useNow } from '../../common/hooks/useEnvironment';
import { useFormatters } from '../../common/hooks/useFormatters';
import { Banner, Text } from '../../ui';

/** `reason` is `scans`, `messages`, `personalize`, `upgrade` or `dailyLimit` (the server's 429). */
export function PaywallReason({ reason }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const now = useNow();

  if (reason === 'dailyLimit') {
    const time = formatTime(getRequestLimitResetTime(now));
    return (
      <Banner tone="warning" icon="clock-outline" message={t('premium.requestLimit', { time })} />
    );
  }
  return (
    <Text color="secondaryText" style={{ marginTop: -SPACING.sm, paddingHorizontal: SPACING.xs }}>
      {t(`premium.reasons.${reason}`)}
    </Text>
  );
}
