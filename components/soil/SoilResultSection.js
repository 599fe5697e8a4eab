import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../common/hooks/useFormatters';
import { Banner, CardList, SectionHeader } from '../ui';
import { useSoilResult } from './hooks/useSoilResult';
import { SoilValueSheet } from './SoilValueSheet';
import { AmendmentList } from './ui/AmendmentList';
import { NutrientReading } from './ui/NutrientReading';
import { PhReading } from './ui/PhReading';

/** A soil scan's values and amendments. The values are editable when `onChangeResult` is given. */
export function SoilResultSection({ scan, onChangeResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatArea } = useFormatters();
  const soil = useSoilResult(scan);
  const [editedField, setEditedField] = useState(null);

  const getEditHandler = (field) => onChangeResult && (() => setEditedField(field));

  return (
    <>
      <CardList>
        <PhReading
          ph={scan.result.ph}
          phMethod={scan.result.phMethod}
          assessment={soil.phAssessment}
          onEdit={getEditHandler('ph')}
        />
        {soil.nutrientReadings.map((reading) => (
          <NutrientReading
            key={reading.nutrient}
            {...reading}
            onEdit={getEditHandler(reading.nutrient)}
          />
        ))}
      </CardList>
      {soil.hasUnratedValue && <Banner message={t('soil.notRatedHint')} />}

      <SectionHeader title={t('soil.amendments.title', { area: formatArea(soil.areaM2) })} />
      <AmendmentList
        firstSteps={soil.firstSteps}
        hasRatedValue={soil.hasRatedValue}
        areaM2={soil.areaM2}
        onCalculate={(target) => navigation.navigate('Calculator', { target })}
      />
      {soil.isSoilTypeAssumed && <Banner message={t('soil.amendments.unknownSoil')} />}

      {editedField && (
        <SoilValueSheet
          result={scan.result}
          field={editedField}
          onChangeResult={onChangeResult}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}
