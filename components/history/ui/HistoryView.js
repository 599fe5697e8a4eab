import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { SCAN_TYPES } from '../../../domain/scan/scan';
import { SCREEN_MARGIN, SPACING } from '../../../styles/tokens';
import { Button, Chip, EmptyState, Screen, ScreenHeader, useScreenContentStyle } from '../../ui';
import { HistoryRow } from './HistoryRow';

function TypeFilter({ selectedType, onSelect }) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.filters}
      >
        {[null, ...SCAN_TYPES].map((type) => (
          <Chip
            key={type ?? 'all'}
            label={t(`history.filters.${type ?? 'all'}`)}
            isSelected={type === selectedType}
            style={styles.filter}
            onPress={() => onSelect(type)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

function EmptyHistory({ selectedType, onScan }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={selectedType ?? 'grass'}
      title={selectedType ? t('history.emptyFilterTitle') : t('history.emptyTitle')}
      message={t('history.emptyMessage')}
    >
      <Button icon="camera" label={t('tabs.scan')} onPress={onScan} />
    </EmptyState>
  );
}

export function HistoryView({
  scans,
  isLoading,
  selectedType,
  onSelectType,
  onEndReached,
  onOpenScan,
  onDeleteScan,
  onScan,
  onCompare,
  onBack,
}) {
  const { t } = useTranslation();
  const contentStyle = useScreenContentStyle();
  const compareButton = (
    <Button variant="secondary" icon="compare" label={t('compare.title')} onPress={onCompare} />
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('history.title')} onBack={onBack} />}
    >
      <TypeFilter selectedType={selectedType} onSelect={onSelectType} />
      <FlatList
        // Another filter starts at the top.
        key={selectedType}
        testID="history-list"
        data={scans}
        // A swipeable row is costly to mount, and the defaults mount 21 screens of them.
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={3}
        contentContainerStyle={[contentStyle, styles.list]}
        renderItem={({ item }) => (
          <HistoryRow scan={item} onOpen={onOpenScan} onDelete={onDeleteScan} />
        )}
        ListHeaderComponent={scans.length > 0 ? compareButton : null}
        ListEmptyComponent={
          isLoading ? null : <EmptyHistory selectedType={selectedType} onScan={onScan} />
        }
        onEndReached={onEndReached}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm, gap: 6 },
  filter: { flexGrow: 1, paddingHorizontal: 14 },
  list: { gap: SPACING.sm },
});
