import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../styles/tokens';
import { useScanTitle } from '../scan/hooks/useScanTitle';
import { ScanPhoto } from '../scan/ui/ScanPhoto';
import { SectionHeader, Text, Touchable, useIsTextLarge } from '../ui';
import { useSavedScans } from './hooks/useSavedScans';
import { useScanDate } from './hooks/useScanDate';

const COLUMN_COUNT = 3;

/** The three newest saved scans and a link to History. Renders nothing without any. */
export function RecentScans() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { scans } = useSavedScans({ batchSize: COLUMN_COUNT });
  const isTextLarge = useIsTextLarge();
  const getScanTitle = useScanTitle();
  const getScanDate = useScanDate();

  if (scans.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('history.recent')}
        actionLabel={t('history.title')}
        onAction={() => navigation.navigate('History')}
      />
      <View style={styles.row}>
        {scans.slice(0, COLUMN_COUNT).map((scan) => (
          <Touchable
            key={scan.id}
            style={[styles.column, isTextLarge && styles.wideColumn]}
            onPress={() => navigation.navigate('Result', { scanId: scan.id })}
          >
            <ScanPhoto scan={scan} illustrationWidth={72} style={styles.photo} />
            <Text variant="captionStrong" numberOfLines={2}>
              {getScanTitle(scan)}
            </Text>
            <Text variant="caption" color="secondaryText">
              {getScanDate(scan)}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
  },
  column: { width: '33.33%', paddingHorizontal: SPACING.xs },
  wideColumn: { width: '50%' },
  photo: { aspectRatio: 1.08, marginBottom: 6, borderRadius: RADIUS.card },
});
