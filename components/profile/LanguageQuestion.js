import { useState } from 'react';

import { findLanguage, LANGUAGES } from '../../services/i18n/languages';
import { useProfile } from '../common/hooks/useProfile';
import { useChangeLanguage } from './hooks/useChangeLanguage';
import { OptionList } from './ui/OptionList';
import { QuestionLayout } from './ui/QuestionLayout';

export function LanguageQuestion(layoutProps) {
  const { language } = useProfile();
  const changeLanguage = useChangeLanguage();
  // The first row stays fixed, so that the list does not move under the user's finger.
  const [firstLanguage] = useState(findLanguage(language));

  const languages = [firstLanguage, ...LANGUAGES.filter(({ tag }) => tag !== firstLanguage.tag)];
  const options = languages.map(({ tag, name }) => ({
    value: tag,
    title: name,
    accessibilityLanguage: tag,
  }));

  return (
    <QuestionLayout {...layoutProps}>
      <OptionList options={options} selectedValue={language} onSelect={changeLanguage} />
    </QuestionLayout>
  );
}
