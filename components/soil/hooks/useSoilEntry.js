import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { createScan } from '../../../domain/scan/scan';
import { EMPTY_SOIL_RESULT } from '../../../domain/soil/soilForm';
import { useStores } from '../../../stores/AppContext';
import { useDiscardGuard } from '../../common/hooks/useDiscardGuard';
import { useHerbicideDetector } from '../../common/hooks/useHerbicideDetector';
import { useSoilForm } from './useSoilForm';

export function useSoilEntry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const detectHerbicide = useHerbicideDetector();
  const { hasChanges, error, getFieldProps, validateForm } = useSoilForm(EMPTY_SOIL_RESULT);
  const finish = useDiscardGuard(hasChanges);

  function submitValues() {
    const result = validateForm(t('soil.entry.empty'));
    if (result) {
      finish(() => {
        const scan = createScan({
          id: randomUUID(),
          result,
          imageFileName: null,
          now: new Date(),
          detectHerbicide,
        });
        stores.scans.getState().addRecord(scan);
        navigation.replace('Result', { scanId: scan.id });
      });
    }
  }

  return {
    getFieldProps,
    error,
    onSubmit: submitValues,
    onBack: navigation.goBack,
  };
}
