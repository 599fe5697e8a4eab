import { useTranslation } from 'react-i18next';

import { convertAreaToMetric } from '../../domain/units';
import { useFormatters } from '../common/hooks/useFormatters';
import { useProfile } from '../common/hooks/useProfile';
import { SectionLabel, TextField } from '../ui';
import { useAreaForm } from './hooks/useAreaForm';
import { OptionList } from './ui/OptionList';
import { QuestionLayout } from './ui/QuestionLayout';

const MAX_TEXT_LENGTH = 16;

// Round figures in square metres and square feet.
const PRESETS = [
  { id: 'small', icon: 'car-outline', metric: 50, imperial: 500 },
  { id: 'medium', icon: 'tennis', metric: 250, imperial: 2500 },
  { id: 'large', icon: 'view-grid-outline', metric: 1000, imperial: 10_000 },
];

export function AreaQuestion({ onSubmit, ...layoutProps }) {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const { formatArea, formatInputValue } = useFormatters();
  const { text, error, changeText, saveArea } = useAreaForm(onSubmit);

  const options = PRESETS.map((preset) => ({
    value: formatInputValue(preset[unitSystem]),
    icon: preset.icon,
    title: formatArea(convertAreaToMetric(preset[unitSystem], unitSystem)),
    subtitle: t(`profile.area.presets.${preset.id}`),
  }));

  return (
    <QuestionLayout {...layoutProps} onSubmit={saveArea}>
      <TextField
        label={t('profile.fields.area')}
        suffix={t(`profile.area.units.${unitSystem}`)}
        inputMode="decimal"
        maxLength={MAX_TEXT_LENGTH}
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={saveArea}
      />
      <SectionLabel label={t('profile.area.estimate')} />
      <OptionList options={options} selectedValue={text} onSelect={changeText} />
    </QuestionLayout>
  );
}
