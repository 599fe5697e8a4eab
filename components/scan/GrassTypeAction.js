import { useTranslation } from 'react-i18next';

import { findGrass } from '../../domain/catalog';
import { RegenerateOffer } from '../schedule/RegenerateOffer';
import { useProfile, useUpdateProfile } from '../common/hooks/useProfile';
import { Banner, Button } from '../ui';

/** Makes a scanned grass the lawn's grass, then offers to regenerate the plan. */
export function GrassTypeAction({ speciesId }) {
  const { t } = useTranslation();
  const { grassType } = useProfile();
  const updateProfile = useUpdateProfile();

  if (!findGrass(speciesId)) {
    return <Banner message={t('result.grass.notInCatalog')} />;
  }
  if (speciesId === grassType) {
    return (
      <>
        <Banner tone="primary" icon="check-circle" message={t('result.grass.isGrassType')} />
        <RegenerateOffer />
      </>
    );
  }
  return (
    <Button
      variant="secondary"
      icon="sprout"
      label={t('result.grass.setGrassType')}
      onPress={() => updateProfile({ grassType: speciesId })}
    />
  );
}
