import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../../styles/tokens';
import { Button, IconButton, useIsTextLarge } from '../../../ui';

export function ResultFooter({ isReadOnly, isSaved, onAskAssistant, onSave }) {
  const { t } = useTranslation();
  // Two labels side by side would break inside words.
  const isCompact = useIsTextLarge() && !isReadOnly;
  const askProps = { label: t('result.askAssistant'), onPress: onAskAssistant };

  return (
    <View style={styles.footer}>
      {isCompact ? (
        <IconButton icon="chat-outline" style={styles.askIconButton} {...askProps} />
      ) : (
        <Button variant="secondary" style={styles.askButton} {...askProps} />
      )}
      {!isReadOnly && (
        <Button
          label={isSaved ? t('result.saved') : t('common.save')}
          disabled={isSaved}
          style={isCompact ? styles.wideSaveButton : styles.saveButton}
          onPress={onSave}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: SPACING.sm },
  askButton: { flex: 1, paddingHorizontal: SPACING.xs },
  askIconButton: { alignSelf: 'center' },
  saveButton: { minWidth: '27%', maxWidth: '45%' },
  wideSaveButton: { flex: 1 },
});
