import { useTranslation } from 'react-i18next';

import { SPACING } from '../../../styles/tokens';
import { Text } from '../../ui';

export function Disclaimer() {
  const { t } = useTranslation();

  return (
    <Text variant="caption" color="secondaryText" style={{ paddingHorizontal: SPACING.xs }}>
      {t('common.disclaimer')}
    </Text>
  );
}
