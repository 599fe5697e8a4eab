import { useTranslation } from 'react-i18next';

import { useOverlays } from '../common/hooks/useOverlays';
import { Button, Sheet } from '../ui';
import { useSoilForm } from './hooks/useSoilForm';
import { NutrientFields } from './ui/NutrientFields';
import { PhFields } from './ui/PhFields';

/** Corrects one `field` of a soil result. */
export function SoilValueSheet({ result, field, onChangeResult, onClose }) {
  const { t } = useTranslation();
  const { confirmDiscard } = useOverlays();
  const { hasChanges, getFieldProps, validateForm } = useSoilForm(result);
  const Fields = field === 'ph' ? PhFields : NutrientFields;

  function submitValue() {
    const editedResult = validateForm();
    if (editedResult) {
      onChangeResult(editedResult);
      onClose();
    }
  }

  return (
    <Sheet
      title={t(`soil.fields.${field}`)}
      confirmClose={hasChanges ? confirmDiscard : undefined}
      onClose={onClose}
    >
      <Fields {...getFieldProps(field)} />
      <Button label={t('common.done')} onPress={submitValue} />
    </Sheet>
  );
}
