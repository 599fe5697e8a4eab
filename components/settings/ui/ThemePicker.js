import { useTranslation } from 'react-i18next';

import { THEME_PREFERENCES } from '../../../stores/preferences';
import { PreviewCards } from '../../profile/ui/PreviewCards';
import { ThemePreview } from './ThemePreview';

export function ThemePicker({ value, onChange }) {
  const { t } = useTranslation();

  const options = THEME_PREFERENCES.map((preference) => ({
    value: preference,
    title: t(`settings.themes.${preference}`),
    preview: <ThemePreview preference={preference} />,
  }));

  return <PreviewCards options={options} selectedValue={value} onSelect={onChange} />;
}
