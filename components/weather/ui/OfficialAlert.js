import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui';

/** Shows the issuer's text verbatim. */
export function OfficialAlert({ alert }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const detail = [alert.description, alert.instruction].filter(Boolean).join('\n\n');
  const actionLabel = isExpanded ? t('common.close') : t('weather.readAlert');

  return (
    <Banner
      icon="alert"
      tone="danger"
      message={alert.headline}
      detail={isExpanded && detail}
      actionLabel={detail && actionLabel}
      onAction={() => setIsExpanded(!isExpanded)}
    />
  );
}
