import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { createStylesHook } from '../../../styles/theme';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../../styles/tokens';
import { useScanTitle } from '../../scan/hooks/useScanTitle';
import { StoredPhoto } from '../../common/ui/StoredPhoto';
import { SectionLabel, SelectionMark, Text, Touchable } from '../../ui';
import { useScanDate } from '../hooks/useScanDate';

const PHOTO_SIZE = 76;

/** A scrolling row of scan photos, of which one is selected. */
export function PhotoStrip({ label, scans, selectedScan, onSelect, onEndReached }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getScanTitle = useScanTitle();
  const getScanDate = useScanDate();

  function renderPhoto({ item: scan }) {
    const isSelected = scan.id === selectedScan.id;
    const date = getScanDate(scan);

    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={t('compare.photo', { side: label, title: getScanTitle(scan), date })}
        style={styles.option}
        onPress={() => onSelect(scan)}
      >
        <StoredPhoto fileName={scan.imageFileName} style={styles.photo} />
        {isSelected && (
          <View style={styles.outline}>
            <View style={styles.mark}>
              <SelectionMark isSelected />
            </View>
          </View>
        )}
        <Text variant="micro" color={isSelected ? 'primary' : 'secondaryText'} isCentered>
          {date}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <SectionLabel label={label} />
      <FlatList
        horizontal
        data={scans}
        renderItem={renderPhoto}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
        onEndReached={onEndReached}
      />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  stripContent: { paddingHorizontal: SCREEN_MARGIN, gap: SPACING.sm },
  option: { width: PHOTO_SIZE, gap: SPACING.xs },
  photo: { height: PHOTO_SIZE, borderRadius: RADIUS.button },
  outline: {
    position: 'absolute',
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    padding: 2,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: RADIUS.button,
    alignItems: 'flex-end',
  },
  mark: { borderRadius: RADIUS.pill, backgroundColor: colors.surface },
}));
