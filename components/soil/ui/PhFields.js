import { useTranslation } from 'react-i18next';

import { PH_METHODS } from '../../../domain/soil/ph';
import { TextField } from '../../ui';
import { ChoiceChips } from './ChoiceChips';

export function PhFields({ draft, error, onChange }) {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        label={t('soil.form.amount', { name: t('soil.fields.ph') })}
        hint={t('soil.form.phHint')}
        error={error}
        inputMode="decimal"
        value={draft.text}
        onChangeText={(text) => onChange({ text })}
      />
      <ChoiceChips
        label={t('soil.form.phMethod')}
        options={PH_METHODS.map((value) => ({ value, label: t(`soil.phMethods.${value}`) }))}
        value={draft.method}
        onChange={(method) => onChange({ method })}
      />
    </>
  );
}
