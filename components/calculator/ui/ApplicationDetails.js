import { useTranslation } from 'react-i18next';

import { NUTRIENT_PRODUCT_IDS } from '../../../domain/soil/amendments';
import { NUTRIENTS } from '../../../domain/soil/nutrients';
import { SPACING } from '../../../styles/tokens';
import { useFormatters } from '../../common/hooks/useFormatters';
import { Banner, CardList, ListRow, SectionLabel, Text } from '../../ui';

export function ApplicationDetails({ limitingNutrient, suppliedGramsPerM2 }) {
  const { t } = useTranslation();
  const { formatRate } = useFormatters();

  return (
    <>
      {limitingNutrient && (
        <Banner icon="shield-check-outline" message={t(`calculator.limited.${limitingNutrient}`)} />
      )}
      <SectionLabel label={t('calculator.supplies')} />
      <CardList>
        {NUTRIENTS.filter((nutrient) => suppliedGramsPerM2[nutrient] > 0).map((nutrient) => (
          <ListRow
            key={nutrient}
            title={t(`soil.products.${NUTRIENT_PRODUCT_IDS[nutrient]}`)}
            subtitle={formatRate(suppliedGramsPerM2[nutrient])}
          />
        ))}
      </CardList>
      <Text variant="caption" color="secondaryText" style={{ paddingHorizontal: SPACING.xs }}>
        {t('calculator.tip')}
      </Text>
    </>
  );
}
