import { useTranslation } from 'react-i18next';

import { useServices } from '../../../stores/AppContext';
import { Banner, Button } from '../../ui';
import { usePhotoPicker } from '../hooks/usePhotoPicker';

const PROBLEM_MESSAGE_KEYS = {
  cameraDenied: 'photos.cameraDenied',
  pickFailed: 'photos.pickFailed',
  tooSmall: 'apiErrors.imageTooSmall',
};

/** The Camera and Library buttons, with the reason when a photo could not be used. */
export function PhotoSourceButtons({ onPicked }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { pickPhoto, problem } = usePhotoPicker(onPicked);

  return (
    <>
      {problem && (
        <Banner
          tone="warning"
          icon="camera-off-outline"
          message={t(PROBLEM_MESSAGE_KEYS[problem])}
          actionLabel={problem === 'cameraDenied' ? t('common.openSettings') : undefined}
          onAction={device.openSystemSettings}
        />
      )}
      <Button icon="camera" label={t('photos.camera')} onPress={() => pickPhoto('camera')} />
      <Button
        variant="secondary"
        icon="image-outline"
        label={t('photos.library')}
        onPress={() => pickPhoto('library')}
      />
    </>
  );
}
