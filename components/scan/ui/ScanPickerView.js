import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCAN_TYPES } from '../../../domain/scan/scan';
import { SPACING } from '../../../styles/tokens';
import { QuotaTag } from '../../common/ui/QuotaTag';
import { CardList, ListRow, Screen, ScreenHeader } from '../../ui';
import { OfflineBanner } from './OfflineBanner';
import { ScannerTile } from './ScannerTile';

export function ScanPickerView({
  isOnline,
  isPremium,
  remainingScans,
  onSelectType,
  onTypeSoilValues,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const badge = (
    <QuotaTag
      isPremium={isPremium}
      remainingCount={remainingScans}
      remainingLabel={t('scan.remaining', { count: remainingScans })}
      unlimitedLabel={t('scan.unlimited')}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('tabs.scan')} badge={badge} onClose={onClose} />}>
      {!isOnline && <OfflineBanner />}
      <View style={styles.tiles}>
        {SCAN_TYPES.map((type) => (
          <ScannerTile
            key={type}
            type={type}
            disabled={!isOnline}
            onPress={() => onSelectType(type)}
          />
        ))}
      </View>
      <CardList>
        <ListRow
          icon="pencil-outline"
          tone="info"
          title={t('scan.typeSoilValues')}
          subtitle={t('scan.typeSoilValuesHint')}
          onPress={onTypeSoilValues}
        />
      </CardList>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
