import { useTranslation } from 'react-i18next';

import { useProfile } from '../../common/hooks/useProfile';

/** The text that names the lawn's location, or null if it has none. */
export function useLocationLabel() {
  const { t } = useTranslation();
  const { lat, placeLabel } = useProfile();

  return lat === null ? null : (placeLabel ?? t('location.approximate'));
}
