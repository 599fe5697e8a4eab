import { useTranslation } from 'react-i18next';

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
  const { pickPhoto, pendingSource, problem, openSettings } = usePhotoPicker(onPicked);

  return (
    <>
      {problem && (
        <Banner
          isAnnounced
          tone="warning"
          icon="camera-off-outline"
          message={t(PROBLEM_MESSAGE_KEYS[problem])}
          actionLabel={problem === 'cameraDenied' ? t('common.openSettings') : undefined}
          onAction={openSettings}
        />
      )}
      <Button
        icon="camera"
        label={t('photos.camera')}
        isLoading={pendingSource === 'camera'}
        onPress={() => pickPhoto('camera')}
      />
      <Button
        variant="secondary"
        icon="image-outline"
        label={t('photos.library')}
        isLoading={pendingSource === 'library'}
        onPress={() => pickPhoto('library')}
      />
    </>
  );
}
