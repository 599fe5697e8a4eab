import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createScan } from '../../../domain/scan/scan';
import { EMPTY_SOIL_RESULT, SOIL_FIELDS } from '../../../domain/soil/soilForm';
import { useStores } from '../../../stores/AppContext';
import { useDiscardGuard } from '../../shared/hooks/useDiscardGuard';
import { useHerbicideDetector } from '../../shared/hooks/useHerbicideDetector';
import { useSoilForm } from './useSoilForm';

export function useSoilEntry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const detectHerbicide = useHerbicideDetector();
  const { hasChanges, error, getFieldProps, validateForm } = useSoilForm(EMPTY_SOIL_RESULT);
  const finish = useDiscardGuard(hasChanges);
  const [isEmpty, setIsEmpty] = useState(false);

  function submitValues() {
    const result = validateForm();
    const hasValue = result !== null && SOIL_FIELDS.some((field) => result[field] !== null);
    setIsEmpty(result !== null && !hasValue);
    if (hasValue) {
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
    error: isEmpty ? t('soil.entry.empty') : error,
    onSubmit: submitValues,
    onBack: navigation.goBack,
  };
}
