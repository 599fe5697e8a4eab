import { useTranslation } from 'react-i18next';

import { ProfileQuestion } from '../profile/ProfileQuestion';
import { STEPS } from './steps';
import { StepHeader } from './ui/StepHeader';

export function QuestionStep({ navigation, route }) {
  const { t } = useTranslation();
  const field = route.name;

  return (
    <ProfileQuestion
      field={field}
      header={<StepHeader step={field} onBack={navigation.goBack} />}
      heading={t(`onboarding.questions.${field}`)}
      submitLabel={t('common.continue')}
      onSubmit={() => navigation.navigate(STEPS[STEPS.indexOf(field) + 1])}
    />
  );
}
