import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_QUESTION_LENGTH } from '../../../domain/assistant/message';
import { createStylesHook } from '../../../styles/theme';
import { MIN_TARGET_SIZE, SPACING } from '../../../styles/tokens';
import { useFormatters } from '../../common/hooks/useFormatters';
import { ErrorText, IconButton, TextInput } from '../../ui';
import { AttachmentPreview } from './AttachmentPreview';

const MAX_INPUT_HEIGHT = 132;

export function Composer({ draft, isOnline, isReplying, onAddPhoto, onSend, onStop }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();

  return (
    <>
      {draft.isTooLong && (
        <ErrorText
          message={t('assistant.tooLong', { max: formatNumber(MAX_QUESTION_LENGTH) })}
          style={styles.error}
        />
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

const useStyles = createStylesHook(({ colors }) => ({
  error: { paddingHorizontal: SPACING.lg },
  composer: {
    padding: SPACING.xs,
    borderRadius: MIN_TARGET_SIZE / 2 + SPACING.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end' },
  input: { minHeight: MIN_TARGET_SIZE, maxHeight: MAX_INPUT_HEIGHT, paddingEnd: SPACING.sm },
}));
