import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING, TOOLBAR_HEIGHT } from '../../styles/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

// A longer title does not fit beside the buttons of a small phone at the title size.
const LONG_TITLE_LENGTH = 13;
// Chinese, Japanese and Korean characters are twice as wide as Latin ones.
const WIDE_CHARACTERS = /[\u2e80-\ud7af]/g;

function isTitleLong(title) {
  return title.length + (title.match(WIDE_CHARACTERS)?.length ?? 0) > LONG_TITLE_LENGTH;
}

/** `badge` follows the title, and `actions` go at the end of the row. */
export function ScreenHeader({ title, badge, actions, onBack, onClose }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant={isTitleLong(title) ? 'section' : 'title'}
          style={styles.title}
        >
          {title}
        </Text>
        {badge}
      </View>
      {actions}
      {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOOLBAR_HEIGHT,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
  title: { flexShrink: 1 },
});
