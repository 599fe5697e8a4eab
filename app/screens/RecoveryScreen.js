import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../components/ui';

/** Replaces the app after a render error. The stores stay in memory, unsaved changes included. */
export function RecoveryScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState illustration="health" title={t('recovery.title')} message={t('recovery.message')}>
        <Button icon="refresh" label={t('recovery.restart')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}
