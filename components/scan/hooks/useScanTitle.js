import { useTranslation } from 'react-i18next';

import { sortIssuesBySeverity } from '../../../domain/scan/scan';
import { useFormatters } from '../../common/hooks/useFormatters';
import { useSpeciesTitle } from './useSpeciesTitle';

/** Returns a function that names a scan's finding, such as "Dandelion" or "Soil pH 5.6". */
export function useScanTitle() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const getSpeciesTitle = useSpeciesTitle();

  const titleGetters = {
    grass: ({ speciesId, species }) => getSpeciesTitle('grass', { speciesId, name: species }),
    weed: (result) => getSpeciesTitle('weed', result),
    health: ({ issues }) => sortIssuesBySeverity(issues)[0]?.label ?? t('result.health.healthy'),
    soil: ({ ph }) =>
      ph === null ? t('scan.types.soil') : t('result.soilTitle', { ph: formatNumber(ph, 2) }),
  };

  return function getScanTitle({ type, result }) {
    return titleGetters[type](result);
  };
}
