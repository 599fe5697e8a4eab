import { useTranslation } from 'react-i18next';

import { SOIL_TYPES } from '../../domain/profile';
import { useProfile, useUpdateProfile } from '../common/hooks/useProfile';
import { OptionList } from './ui/OptionList';
import { QuestionLayout } from './ui/QuestionLayout';
import { SoilSwatch } from './ui/SoilSwatch';
import { UnknownSwatch } from './ui/UnknownSwatch';

export function SoilQuestion(layoutProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();

  const options = SOIL_TYPES.map((soilType) =>
    soilType === 'unknown'
      ? { value: soilType, leading: <UnknownSwatch />, title: t('profile.notSure') }
      : {
          value: soilType,
          leading: <SoilSwatch soilType={soilType} />,
          title: t(`profile.soilTypes.${soilType}.name`),
          subtitle: t(`profile.soilTypes.${soilType}.detail`),
        },
  );

  return (
    <QuestionLayout {...layoutProps}>
      <OptionList
        options={options}
        selectedValue={profile.soilType}
        onSelect={(soilType) => updateProfile({ soilType })}
      />
    </QuestionLayout>
  );
}
