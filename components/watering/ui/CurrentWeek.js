import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../styles/tokens';
import { useFormatters } from '../../common/hooks/useFormatters';
import { CardList, ListRow, SectionLabel } from '../../ui';
import { ForecastFooter } from '../../weather/ui/ForecastFooter';
import { WeatherWarnings } from '../../weather/ui/WeatherWarnings';
import { AdviceRow } from './AdviceRow';
import { LevelButtons } from './LevelButtons';
import { LogRow } from './LogRow';
import { WeekSummary } from './WeekSummary';

const WARNING_KINDS = ['heavyRain', 'dryWeek'];

export function CurrentWeek({ watering, onTestSprinkler, onChooseLocation }) {
  const { t } = useTranslation();
  const { formatRain } = useFormatters();
  const { advice, forecast, weekLogs, sprinklerRateMmPerHour } = watering;

  return (
    <View style={styles.week}>
      <WeekSummary
        progress={watering.progress}
        days={watering.weekDays}
        todayKey={watering.todayKey}
      />
      <LevelButtons
        advisedLevel={advice?.level}
        sprinklerRateMmPerHour={sprinklerRateMmPerHour}
        onLog={watering.onLog}
      />
      <CardList>
        <AdviceRow
          advice={advice}
          hasLocation={watering.hasLocation}
          onChooseLocation={onChooseLocation}
        />
        <ListRow
          icon="timer-outline"
          tone="info"
          title={t('watering.sprinkler.title')}
          subtitle={
            sprinklerRateMmPerHour === null
              ? t('watering.sprinkler.offer')
              : t('watering.sprinkler.rate', { amount: formatRain(sprinklerRateMmPerHour) })
          }
          onPress={onTestSprinkler}
        />
      </CardList>
      {forecast && (
        <>
          <WeatherWarnings forecast={forecast} kinds={WARNING_KINDS} />
          <View style={styles.credit}>
            <ForecastFooter forecast={forecast} />
          </View>
        </>
      )}
      <SectionLabel label={t('watering.thisWeek')} />
      <CardList>
        {weekLogs.map((log) => (
          <LogRow key={log.id} log={log} onDelete={watering.onDelete} />
        ))}
        {weekLogs.length === 0 && (
          <ListRow
            icon="water-outline"
            tone="neutral"
            title={t('watering.emptyTitle')}
            subtitle={t('watering.emptyMessage')}
          />
        )}
      </CardList>
      {watering.otherWeeks.length > 0 && <SectionLabel label={t('watering.earlierWeeks')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: SPACING.md },
  credit: { paddingHorizontal: SPACING.xs },
});
