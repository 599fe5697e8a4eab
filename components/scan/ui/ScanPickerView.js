import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCAN_TYPES } from '../../../domain/scan/scan';
import { SPACING } from '../../../styles/tokens';
import { CardList, ListRow, Screen, ScreenHeader, Tag } from '../../ui';
import { OfflineBanner } from './OfflineBanner';
import { ScannerTile } from './ScannerTile';

function QuotaTag({ isPremium, remainingScans }) {
  const { t } = useTranslation();

  if (isPremium) {
    return <Tag tone="premium" icon="infinity" label={t('scan.unlimited')} />;
  }
  return (
    <Tag
      tone={remainingScans > 0 ? 'primary' : 'warning'}
      label={t('scan.remaining', { count: remainingScans })}
    />
  );
}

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
  const badge = <QuotaTag isPremium={isPremium} remainingScans={remainingScans} />;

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
