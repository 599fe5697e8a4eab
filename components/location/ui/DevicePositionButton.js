import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../ui';

export function DevicePositionButton({ status, onLocate, onOpenSettings }) {
  const { t } = useTranslation();

  return (
    <>
      <Button
        icon="crosshairs-gps"
        label={t('location.useDevice')}
        isLoading={status === 'locating'}
        onPress={onLocate}
      />
      {status === 'denied' && (
        <Banner
          isAnnounced
          tone="warning"
          icon="map-marker-off-outline"
          message={t('location.denied')}
          actionLabel={t('common.openSettings')}
          onAction={onOpenSettings}
        />
      )}
      {status === 'failed' && (
        <Banner
          isAnnounced
          tone="warning"
          icon="map-marker-alert-outline"
          message={t('location.failed')}
        />
      )}
    </>
  );
}
