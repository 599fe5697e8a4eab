import { useTranslation } from 'react-i18next';

import { useUpdateProfile } from '../common/hooks/useProfile';
import { Button, DoubleTapGuard, EmptyState, Screen } from '../ui';
import { StepHeader } from './ui/StepHeader';

export function DisclaimerStep({ navigation, route }) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();

  return (
    <>
      <Screen
        header={<StepHeader step={route.name} onBack={navigation.goBack} />}
        footer={
          <Button
            label={t('onboarding.accept')}
            onPress={() => updateProfile({ disclaimerAccepted: true })}
          />
        }
      >
        <EmptyState
          illustration="health"
          title={t('onboarding.disclaimerTitle')}
          message={t('common.disclaimer')}
        />
      </Screen>
      <DoubleTapGuard />
    </>
  );
}
