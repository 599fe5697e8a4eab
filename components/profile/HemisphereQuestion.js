import { useTranslation } from 'react-i18next';

import { HEMISPHERES } from '../../domain/profile';
import { useProfile, useUpdateProfile } from '../common/hooks/useProfile';
import { OptionList } from './ui/OptionList';
import { QuestionLayout } from './ui/QuestionLayout';

const ICONS = { north: 'arrow-up', south: 'arrow-down' };

export function HemisphereOptions() {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();

  const options = HEMISPHERES.map((hemisphere) => ({
    value: hemisphere,
    icon: ICONS[hemisphere],
    tone: 'info',
    title: t(`profile.hemispheres.${hemisphere}.name`),
    subtitle: t(`profile.hemispheres.${hemisphere}.detail`),
  }));

  return (
    <OptionList
      options={options}
      selectedValue={profile.hemisphere}
      onSelect={(hemisphere) => updateProfile({ hemisphere })}
    />
  );
}

export function HemisphereQuestion(layoutProps) {
  return (
    <QuestionLayout {...layoutProps}>
      <HemisphereOptions />
    </QuestionLayout>
  );
}
