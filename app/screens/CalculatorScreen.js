import { useTranslation } from 'react-i18next';

import { useCalculator } from '../../components/calculator/hooks/useCalculator';
import { ApplicationCard } from '../../components/calculator/ui/ApplicationCard';
import { ApplicationDetails } from '../../components/calculator/ui/ApplicationDetails';
import { BagFields } from '../../components/calculator/ui/BagFields';
import { Screen, ScreenHeader, SectionHeader } from '../../components/ui';

/** A task passes `nitrogenGramsPerM2`; a soil result passes `target`, for any nutrient. */
function getTarget({ target = null, nitrogenGramsPerM2 } = {}) {
  return nitrogenGramsPerM2 ? { nutrient: 'n', gramsPerM2: nitrogenGramsPerM2 } : target;
}

export function CalculatorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { application, missingNutrient, areaM2, ...fields } = useCalculator(
    getTarget(route.params),
  );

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
