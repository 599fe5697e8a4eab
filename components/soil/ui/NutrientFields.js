import { useTranslation } from 'react-i18next';

import { listNutrientUnits, NUTRIENT_LEVELS } from '../../../domain/soil/nutrients';
import { TextField } from '../../ui';
import { EXTRACTANT_NAMES, NUTRIENT_SYMBOLS } from '../chemicalNames';
import { ChoiceChips } from './ChoiceChips';

function listOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}

function NumberFields({ field, draft, error, onChange }) {
  const { t } = useTranslation();
  const units = listNutrientUnits(field);

  return (
    <>
      <TextField
        label={t('soil.form.amount', { name: t(`soil.fields.${field}`) })}
        error={error}
        inputMode="decimal"
        value={draft.text}
        onChangeText={(text) => onChange({ text })}
      />
      <ChoiceChips
        label={t('soil.form.unit')}
        options={units.map((value) => ({ value, label: t(`soil.units.${value}`) }))}
        value={draft.unit}
        onChange={(unit) => onChange({ unit })}
      />
      <ChoiceChips
        label={t('soil.form.form')}
        options={listOptions(NUTRIENT_SYMBOLS[field])}
        value={draft.form ?? 'element'}
        onChange={(form) => onChange({ form })}
      />
      {field === 'p' && (
        <ChoiceChips
          label={t('soil.form.extractant')}
          options={[
            ...listOptions(EXTRACTANT_NAMES),
            { value: null, label: t('soil.form.notStated') },
          ]}
          value={draft.extractant}
          onChange={(extractant) => onChange({ extractant })}
        />
      )}
    </>
  );
}

export function NutrientFields(props) {
  const { t } = useTranslation();
  const { field, draft, onChange } = props;

  return (
    <>
      <ChoiceChips
        label={t(`soil.fields.${field}`)}
        isLabelHidden
        options={[
          ...NUTRIENT_LEVELS.map((value) => ({ value, label: t(`soil.levels.${value}`) })),
          { value: 'number', label: t('soil.form.number') },
          ...(draft.choice ? [{ value: null, label: t('soil.noValue') }] : []),
        ]}
        value={draft.choice}
        onChange={(choice) => onChange({ choice })}
      />
      {draft.choice === 'number' && <NumberFields {...props} />}
    </>
  );
}
