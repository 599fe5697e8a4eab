import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../styles/tokens';
import { useApiErrorMessage } from '../../shared/hooks/useApiErrorMessage';
import { Button, ErrorText, Text, useIsTextLarge } from '../../ui';

/** Follows an unanswered question. `errorCode` is null after Stop or a restart. */
export function RetryNotice({ errorCode, disabled, onRetry }) {
  const { t } = useTranslation();
  const getApiErrorMessage = useApiErrorMessage();
  const isTextLarge = useIsTextLarge();

  return (
    <View style={[styles.notice, isTextLarge && styles.stackedNotice]}>
      {errorCode === null ? (
        <Text variant="caption" color="secondaryText" style={styles.message}>
          {t('assistant.unanswered')}
        </Text>
      ) : (
        <ErrorText message={getApiErrorMessage(errorCode)} style={styles.message} />
      )}
      <Button
        variant="text"
        icon="refresh"
        label={t('common.retry')}
        disabled={disabled}
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: '88%',
    marginTop: -SPACING.sm,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  stackedNotice: { flexDirection: 'column', alignItems: 'flex-end' },
  message: { flexShrink: 1 },
});
