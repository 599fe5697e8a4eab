import { useTranslation } from 'react-i18next';

import { useStores } from '../../stores/AppContext';
import { Button, EmptyState, Screen } from '../ui';
import { StepHeader } from './ui/StepHeader';

export function DisclaimerStep({ navigation, route }) {
  const { t } = useTranslation();
  const stores = useStores();

  function finishOnboarding() {
    const { profile, updateProfile } = stores.profile.getState();
    stores.tasks.getState().regeneratePlan(profile, new Date());
    updateProfile({ disclaimerAccepted: true });
  }

  return (
    <Screen
      header={<StepHeader step={route.name} onBack={navigation.goBack} />}
      footer={<Button label={t('onboarding.accept')} onPress={finishOnboarding} />}
    >
      <EmptyState
        illustration="health"
        title={t('onboarding.disclaimerTitle')}
        message={t('common.disclaimer')}
      />
    </Screen>
  );
}
