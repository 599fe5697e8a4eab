import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../../styles/theme';
import { RADIUS, SPACING } from '../../../styles/tokens';
import { HerbicideWarning } from '../../common/ui/HerbicideWarning';
import { Text } from '../../ui';
import { MarkdownText } from './MarkdownText';
import { TypingIndicator } from './TypingIndicator';

/** A stored reply, or one that is still arriving, whose text is empty until its first word. */
export const ReplyBubble = memo(function ReplyBubble({ reply }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <View style={styles.bubble}>
        {reply.text === '' ? <TypingIndicator /> : <MarkdownText text={reply.text} />}
        {reply.isStopped && (
          <Text variant="caption" color="secondaryText">
            {t('assistant.stopped')}
          </Text>
        )}
      </View>
      {reply.advisesHerbicide && <HerbicideWarning />}
    </>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  bubble: {
    maxWidth: '90%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    alignSelf: 'flex-start',
    borderRadius: RADIUS.card,
    borderBottomStartRadius: SPACING.xs,
    backgroundColor: colors.surface,
    gap: SPACING.sm,
  },
}));
