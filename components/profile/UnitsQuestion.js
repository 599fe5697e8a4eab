import { useTranslation } from 'react-i18next';

import { UNIT_SYSTEMS } from '../../domain/profile';
import { useProfile, useUpdateProfile } from '../common/hooks/useProfile';
import { PreviewCards } from './ui/PreviewCards';
import { QuestionLayout } from './ui/QuestionLayout';
import { UnitsPreview } from './ui/UnitsPreview';

export function UnitsQuestion(layoutProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();

  const options = UNIT_SYSTEMS.map((unitSystem) => ({
    value: unitSystem,
    preview: <UnitsPreview unitSystem={unitSystem} />,
    title: t(`profile.unitSystems.${unitSystem}.name`),
    subtitle: t(`profile.unitSystems.${unitSystem}.detail`),
  }));

  return (
    <QuestionLayout {...layoutProps}>
      <PreviewCards
        options={options}
        selectedValue={profile.unitSystem}
        onSelect={(unitSystem) => updateProfile({ unitSystem })}
      />
    </QuestionLayout>
  );
}
