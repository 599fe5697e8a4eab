import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { MAX_QUESTION_LENGTH } from '../../../domain/assistant/message';
import { createStylesHook, useTheme } from '../../../styles/theme';
import { MIN_TARGET_SIZE, SPACING } from '../../../styles/tokens';
import { useFormatters } from '../../shared/hooks/useFormatters';
import { IconButton, Text } from '../../ui';
import { AttachmentPreview } from './AttachmentPreview';

const MAX_INPUT_HEIGHT = 132;

export function Composer({ draft, isOnline, isReplying, onAddPhoto, onSend, onStop }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { formatNumber } = useFormatters();

  return (
    <>
      {draft.isTooLong && (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {t('assistant.tooLong', { max: formatNumber(MAX_QUESTION_LENGTH) })}
        </Text>
      )}
      <View style={styles.composer}>
        {draft.hasAttachment && (
          <AttachmentPreview
            photoUri={draft.photoUri}
            scan={draft.scan}
            onRemove={draft.removeAttachment}
          />
        )}
        <View style={styles.inputRow}>
          <IconButton
            variant="plain"
            icon="image-plus-outline"
            label={t('assistant.addPhoto')}
            disabled={!isOnline}
            onPress={onAddPhoto}
          />
          <TextInput
            multiline
            aria-label={t('assistant.placeholder')}
            placeholder={t('assistant.placeholder')}
            value={draft.text}
            editable={isOnline}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.secondaryText}
            selectionColor={colors.primary}
            style={styles.input}
            onChangeText={draft.setText}
          />
          {isReplying ? (
            <IconButton
              variant="primary"
              icon="stop"
              label={t('assistant.stop')}
              onPress={onStop}
            />
          ) : (
            <IconButton
              variant="primary"
              icon="arrow-up"
              label={t('assistant.send')}
              disabled={!isOnline || !draft.isSendable}
              onPress={onSend}
            />
          )}
        </View>
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors, typography, isRightToLeft }) => ({
  error: { paddingHorizontal: SPACING.lg },
  composer: {
    padding: SPACING.xs,
    borderRadius: MIN_TARGET_SIZE / 2 + SPACING.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    paddingEnd: SPACING.sm,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
    // Unlike Text, TextInput does not follow the layout direction.
    textAlign: isRightToLeft ? 'right' : 'left',
  },
}));
