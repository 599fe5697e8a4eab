import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { isScanUncertain } from '../../../domain/scan/scan';
import { createStylesHook, useTheme } from '../../../styles/theme';
import { RADIUS, SPACING } from '../../../styles/tokens';
import { useScanTitle } from '../../scan/hooks/useScanTitle';
import { ScanPhoto } from '../../scan/ui/ScanPhoto';
import { Icon, ListRow, Text, Touchable, useIsTextLarge } from '../../ui';
import { useScanDate } from '../hooks/useScanDate';

/** A saved scan. A swipe toward the start edge reveals Delete. */
export function HistoryRow({ scan, onOpen, onDelete }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRightToLeft } = useTheme();
  const isTextLarge = useIsTextLarge();
  const getScanTitle = useScanTitle();
  const getScanDate = useScanDate();
  const [isSwiped, setIsSwiped] = useState(false);

  // A press that ends a swipe, or closes a swiped row, does not open the scan.
  function handlePress() {
    if (!isSwiped) {
      onOpen(scan);
    }
  }

  // Screen readers use the row's own delete action.
  const renderDeleteButton = (_progress, _translation, swipeable) => (
    <Touchable
      aria-hidden
      tabIndex={-1}
      style={styles.deleteButton}
      onPress={() => {
        swipeable.close();
        onDelete(scan);
      }}
    >
      <Icon name="trash-can-outline" color="danger" />
      <Text variant="captionStrong" color="danger">
        {t('common.delete')}
      </Text>
    </Touchable>
  );

  return (
    <Swipeable
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={isRightToLeft ? renderDeleteButton : undefined}
      renderRightActions={isRightToLeft ? undefined : renderDeleteButton}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <View style={styles.card}>
        <ListRow
          leading={<ScanPhoto scan={scan} illustrationWidth={48} style={styles.photo} />}
          trailing={isTextLarge ? false : undefined}
          title={getScanTitle(scan)}
          subtitle={t('history.details', {
            type: t(`scan.types.${scan.type}`),
            date: getScanDate(scan),
          })}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={() => onDelete(scan)}
          onPress={handlePress}
        >
          {isScanUncertain(scan) && (
            <Text variant="captionStrong" color="warning">
              {t('history.uncertain')}
            </Text>
          )}
        </ListRow>
      </View>
    </Swipeable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { borderRadius: RADIUS.card },
  card: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  photo: { width: 68, height: 68, borderRadius: RADIUS.button },
  deleteButton: {
    minWidth: 84,
    marginStart: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.dangerTint,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
}));
