import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../styles/tokens';
import { useApiErrorMessage } from '../../shared/hooks/useApiErrorMessage';
import { Button, Text } from '../../ui';

/** Follows an unanswered question. `errorCode` is null after Stop or a restart. */
export function RetryNotice({ errorCode, disabled, onRetry }) {
  const { t } = useTranslation();
  const getApiErrorMessage = useApiErrorMessage();
  const hasError = errorCode !== null;

  return (
    <View style={styles.notice}>
      <Text
        role={hasError ? 'alert' : undefined}
        variant="caption"
        color={hasError ? 'danger' : 'secondaryText'}
        style={styles.message}
      >
        {hasError ? getApiErrorMessage(errorCode) : t('assistant.unanswered')}
      </Text>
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
  message: { flexShrink: 1 },
});
