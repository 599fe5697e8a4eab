import { useTranslation } from 'react-i18next';

import { useApiErrorMessage } from '../../common/hooks/useApiErrorMessage';
import { Banner, Card, CardList, Icon, ListRow, Skeleton } from '../../ui';

export function LocationResults({ result, onSelect, onRetry }) {
  const { t } = useTranslation();
  const getApiErrorMessage = useApiErrorMessage();
  const { status, locations, errorCode } = result;

  if (status === 'idle') {
    return null;
  }
  if (status === 'offline') {
    return <Banner tone="warning" icon="wifi-off" message={t('location.offline')} />;
  }
  if (status === 'loading') {
    return (
      <Card accessible role="progressbar" aria-label={t('common.loading')}>
        <Skeleton height={24} />
        <Skeleton height={24} style={{ width: '60%' }} />
      </Card>
    );
  }
  if (status === 'failed') {
    return (
      <Banner
        isAnnounced
        tone="danger"
        icon="alert-circle-outline"
        message={getApiErrorMessage(errorCode)}
        actionLabel={t('common.retry')}
        onAction={onRetry}
      />
    );
  }
  if (locations.length === 0) {
    return <Banner isAnnounced icon="map-search-outline" message={t('location.noMatches')} />;
  }
  return (
    <CardList>
      {locations.map((location) => (
        <ListRow
          key={`${location.label},${location.lat},${location.lon}`}
          leading={<Icon name="map-marker-outline" color="primary" />}
          title={location.label}
          onPress={() => onSelect(location)}
        />
      ))}
    </CardList>
  );
}
