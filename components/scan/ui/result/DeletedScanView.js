import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../../ui';

export function DeletedScanView({ onBack }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState icon="image-off-outline" tone="neutral" title={t('result.deleted')}>
        <Button label={t('common.back')} onPress={onBack} />
      </EmptyState>
    </Screen>
  );
}
