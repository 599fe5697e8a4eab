import { useFormatters } from '../../common/hooks/useFormatters';
import { useProfile } from '../../common/hooks/useProfile';
import { useQuota } from '../../common/hooks/useQuota';
import { useSpeciesNames } from '../../common/hooks/useSpeciesNames';
import { useWateringWeek } from '../../watering/hooks/useWateringWeek';
import { useHeadline } from './useHeadline';

export function useHome() {
  const { grassType, areaValue, placeLabel } = useProfile();
  const { getGrassName } = useSpeciesNames();
  const { formatArea } = useFormatters();
  const { progress, advice } = useWateringWeek();
  const headline = useHeadline(advice);
  const quota = useQuota();

  // A label reads "Portland, OR, United States".
  const town = placeLabel?.split(',')[0];
  const lawnSummary = [getGrassName(grassType), formatArea(areaValue), town]
    .filter(Boolean)
    .join(' · ');

  return { headline, lawnSummary, quota, progress, advice };
}
