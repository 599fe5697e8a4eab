import { useTranslation } from 'react-i18next';

import { convertToQuarterInches } from '../../domain/units';
import { convertTargetToMm, TARGET_RANGES } from '../../domain/watering/target';
import { LEVEL_AMOUNTS_MM } from '../../domain/watering/waterLog';
import { useFormatters } from '../common/hooks/useFormatters';
import { useProfile, useUpdateProfile } from '../common/hooks/useProfile';
import { DepthSheet } from './ui/DepthSheet';

export function TargetSheet({ onClose }) {
  const { t } = useTranslation();
  const { formatDepth, formatInputValue } = useFormatters();
  const { weeklyWaterTargetMm: targetMm, unitSystem } = useProfile();
  const updateProfile = useUpdateProfile();

  return (
    <DepthSheet
      title={t('watering.target.title')}
      label={t('watering.target.label')}
      hint={t('watering.target.hint', { amount: formatDepth(LEVEL_AMOUNTS_MM.deep) })}
      initialText={formatInputValue(
        unitSystem === 'imperial' ? convertToQuarterInches(targetMm) : targetMm,
      )}
      ranges={TARGET_RANGES}
      onSave={(value) =>
        updateProfile({ weeklyWaterTargetMm: convertTargetToMm(value, unitSystem) })
      }
      onClose={onClose}
    />
  );
}
