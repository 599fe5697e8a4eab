import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../ui';
import { PersonalizeFrame } from './PersonalizeFrame';

export function PlanLocked({ onUnlock, onBack }) {
  const { t } = useTranslation();

  return (
    <PersonalizeFrame onBack={onBack}>
      <EmptyState
        icon="lock"
        tone="premium"
        title={t('personalize.heading')}
        message={t('personalize.intro')}
      >
        <Button label={t('personalize.unlock')} onPress={onUnlock} />
      </EmptyState>
    </PersonalizeFrame>
  );
}
