import { useTranslation } from 'react-i18next';

import { ProfileQuestion } from '../../components/profile/ProfileQuestion';
import { ScreenHeader } from '../../components/ui';

export function ProfileFieldScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { field, hasMoved } = route.params;

  function handleSubmit({ needsClimateCheck } = {}) {
    if (needsClimateCheck) {
      navigation.replace('ProfileField', { field: 'climateZone', hasMoved: true });
    } else {
      navigation.goBack();
    }
  }

  return (
    <ProfileQuestion
      field={field}
      hasMoved={hasMoved}
      header={<ScreenHeader title={t(`profile.fields.${field}`)} onBack={navigation.goBack} />}
      submitLabel={t('common.done')}
      onSubmit={handleSubmit}
    />
  );
}
