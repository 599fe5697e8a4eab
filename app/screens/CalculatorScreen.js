import { useTranslation } from 'react-i18next';

import { useCalculator } from '../../components/calculator/hooks/useCalculator';
import { ApplicationCard } from '../../components/calculator/ui/ApplicationCard';
import { ApplicationDetails } from '../../components/calculator/ui/ApplicationDetails';
import { BagFields } from '../../components/calculator/ui/BagFields';
import { Screen, ScreenHeader, SectionHeader } from '../../components/ui';

export function CalculatorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { application, missingNutrient, areaM2, ...fields } = useCalculator(route.params?.target);

  return (
    <Screen
      header={<ScreenHeader title={t('calculator.title')} onBack={navigation.goBack} />}
      keyboardDismissMode="on-drag"
    >
      <ApplicationCard
        application={application}
        missingNutrient={missingNutrient}
        areaM2={areaM2}
      />
      <SectionHeader title={t('calculator.bag')} />
      <BagFields {...fields} />
      {application && <ApplicationDetails {...application} />}
    </Screen>
  );
}
