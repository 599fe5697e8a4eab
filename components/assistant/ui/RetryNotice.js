import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../styles/tokens';
import { useApiErrorMessage } from '../../common/hooks/useApiErrorMessage';
import { Button, ErrorText, Text } from '../../ui';

/** Follows an unanswered question. `errorCode` is null after Stop or a restart. */
export function RetryNotice({ errorCode, disabled, onRetry }) {
  const { t } = useTranslation();
  const getApiErrorMessage = useApiErrorMessage();

  return (
    <View style={styles.notice}>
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
    marginTop: -SPACING.xs,
    alignSelf: 'flex-end',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  message: { flexShrink: 1 },
});
