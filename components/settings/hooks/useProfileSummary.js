import { useTranslation } from 'react-i18next';

import { findLanguage } from '../../../services/i18n/languages';
import { useLocationLabel } from '../../location/hooks/useLocationLabel';
import { useFormatters } from '../../common/hooks/useFormatters';
import { useProfile } from '../../common/hooks/useProfile';
import { useSpeciesNames } from '../../common/hooks/useSpeciesNames';

/** Each profile field's value as text. */
export function useProfileSummary() {
  const { t } = useTranslation();
  const profile = useProfile();
  const locationLabel = useLocationLabel();
  const { formatArea, formatDepth } = useFormatters();
  const { getGrassName } = useSpeciesNames();
  const { climateZone, hemisphere, soilType, unitSystem } = profile;

  return {
    language: findLanguage(profile.language).name,
    unitSystem: t(`profile.unitSystems.${unitSystem}.name`),
    location: locationLabel ?? t('profile.notSet'),
    climateZone: climateZone ? t(`profile.climateZones.${climateZone}.name`) : t('profile.notSet'),
    hemisphere: t(`profile.hemispheres.${hemisphere}.name`),
    grassType: getGrassName(profile.grassType),
    soilType:
      soilType === 'unknown' ? t('profile.notSure') : t(`profile.soilTypes.${soilType}.name`),
    area: formatArea(profile.areaValue),
    waterTarget: formatDepth(profile.weeklyWaterTargetMm),
  };
}
