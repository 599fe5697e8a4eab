import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../../styles/tokens';
import { Button } from '../../../ui';

export function ResultFooter({ isReadOnly, isSaved, onAskAssistant, onSave }) {
  const { t } = useTranslation();

  return (
    <View style={styles.footer}>
      <Button
        variant="secondary"
        label={t('result.askAssistant')}
        style={styles.askButton}
        onPress={onAskAssistant}
      />
      {!isReadOnly && (
        <Button
          label={isSaved ? t('result.saved') : t('common.save')}
          disabled={isSaved}
          style={styles.saveButton}
          onPress={onSave}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: SPACING.sm },
  askButton: { flex: 1, paddingHorizontal: SPACING.xs },
  saveButton: { minWidth: '27%', maxWidth: '45%' },
});
