import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../styles/tokens';
import { Button, Card, CardList, ListRow, Skeleton } from '../../ui';

function ForecastSkeleton() {
  const { t } = useTranslation();

  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <View style={styles.days}>
        {Array.from({ length: 7 }, (_, index) => (
          <Skeleton key={index} height={88} style={styles.day} />
        ))}
      </View>
      <Skeleton height={20} />
    </Card>
  );
}

export function MissingForecast({ status, onRetry, onChooseLocation }) {
  const { t } = useTranslation();
  if (status === 'loading') return <ForecastSkeleton />;
  const isLocationProblem = status === 'noLocation' || status === 'notCovered';

  return (
    <CardList>
      <ListRow
        icon={isLocationProblem ? 'map-marker-outline' : 'cloud-off-outline'}
        tone="info"
        title={isLocationProblem ? t('weather.unavailable') : t('weather.notLoaded')}
        subtitle={t(`weather.missing.${status}`)}
        onPress={isLocationProblem ? onChooseLocation : undefined}
      >
        {status === 'failed' && (
          <Button variant="text" label={t('common.retry')} style={styles.retry} onPress={onRetry} />
        )}
      </ListRow>
    </CardList>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', gap: SPACING.sm },
  day: { flex: 1 },
  retry: { alignSelf: 'flex-start', marginStart: -SPACING.xs, marginBottom: -SPACING.sm },
});
