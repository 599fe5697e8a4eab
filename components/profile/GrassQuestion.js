import { useTranslation } from 'react-i18next';

import { groupGrassesByLikelihood } from '../../domain/climate/likelyGrasses';
import { useProfile, useUpdateProfile } from '../common/hooks/useProfile';
import { useSpeciesNames } from '../common/hooks/useSpeciesNames';
import { SectionLabel } from '../ui';
import { GrassSwatch } from './ui/GrassSwatch';
import { OptionList } from './ui/OptionList';
import { QuestionLayout } from './ui/QuestionLayout';
import { UnknownSwatch } from './ui/UnknownSwatch';

export function GrassQuestion(layoutProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const { getGrassName } = useSpeciesNames();
  const { likelyIds, otherIds } = groupGrassesByLikelihood(profile);

  const unknownOption = {
    value: null,
    leading: <UnknownSwatch />,
    title: t('profile.notSure'),
    subtitle: t('profile.grass.unknown'),
  };
  const createOption = (grassId) => ({
    value: grassId,
    leading: <GrassSwatch grassId={grassId} />,
    title: getGrassName(grassId),
    subtitle: t(`profile.grass.descriptions.${grassId}`),
  });
  const selection = {
    selectedValue: profile.grassType,
    onSelect: (grassType) => updateProfile({ grassType }),
  };

  return (
    <QuestionLayout {...layoutProps}>
      <OptionList options={[unknownOption]} {...selection} />
      {likelyIds.length > 0 && (
        <>
          <SectionLabel label={t('profile.grass.likely')} />
          <OptionList options={likelyIds.map(createOption)} {...selection} />
          <SectionLabel label={t('profile.grass.others')} />
        </>
      )}
      <OptionList options={otherIds.map(createOption)} {...selection} />
    </QuestionLayout>
  );
}
