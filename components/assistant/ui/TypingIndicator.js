import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../../styles/theme';
import { Skeleton } from '../../ui';

const DOT_SIZE = 8;

export function TypingIndicator() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label={t('assistant.waiting')} style={styles.row}>
      <Skeleton height={DOT_SIZE} style={styles.dot} />
      <Skeleton height={DOT_SIZE} style={styles.dot} />
      <Skeleton height={DOT_SIZE} style={styles.dot} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { height: 21, flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: DOT_SIZE, backgroundColor: colors.primary },
}));
