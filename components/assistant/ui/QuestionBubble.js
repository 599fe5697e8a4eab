import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../../styles/theme';
import { RADIUS, SPACING } from '../../../styles/tokens';
import { useScanTitle } from '../../scan/hooks/useScanTitle';
import { StoredPhoto } from '../../common/ui/StoredPhoto';
import { Icon, Text } from '../../ui';

export const QuestionBubble = memo(function QuestionBubble({ question }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getScanTitle = useScanTitle();
  const { text, imageFileName, scan } = question;

  return (
    <View style={[styles.bubble, imageFileName !== null && styles.photoBubble]}>
      {imageFileName !== null && (
        <StoredPhoto fileName={imageFileName} label={t('assistant.photo')} style={styles.photo} />
      )}
      {(text !== '' || scan !== null) && (
        <View style={styles.content}>
          {scan !== null && (
            <View style={styles.scan}>
              <Icon name="line-scan" size={16} color="onDarkSecondary" />
              <Text variant="captionStrong" color="onDarkSecondary" style={styles.scanTitle}>
                {getScanTitle(scan)}
              </Text>
            </View>
          )}
          {text !== '' && (
            <Text selectable color="onDark" style={styles.text}>
              {text}
            </Text>
          )}
        </View>
      )}
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  bubble: {
    maxWidth: '82%',
    alignSelf: 'flex-end',
    borderRadius: RADIUS.card,
    borderBottomEndRadius: SPACING.xs,
    backgroundColor: colors.actionBar,
    overflow: 'hidden',
  },
  photoBubble: { width: 250 },
  photo: { aspectRatio: 16 / 9 },
  content: { paddingHorizontal: 14, paddingVertical: 10, gap: SPACING.xs },
  // A question may be typed in a script whose direction is not the app's.
  text: { writingDirection: 'auto' },
  scan: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  scanTitle: { flexShrink: 1 },
}));
