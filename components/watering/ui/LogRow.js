import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../styles/tokens';
import { useFormatters } from '../../common/hooks/useFormatters';
import { IconButton, ListRow } from '../../ui';

/** Calls `onDelete(log, description)`. */
export function LogRow({ log, onDelete }) {
  const { t } = useTranslation();
  const { formatDepth, formatTime, formatWeekday } = useFormatters();
  const title = `${t(`watering.levels.${log.level}`)} · ${formatDepth(log.amountMm)}`;
  const time = [formatWeekday(log.loggedAt), formatTime(log.loggedAt)].join(
    t('common.listSeparator'),
  );
  const description = `${title} · ${time}`;

  return (
    <ListRow
      icon="water"
      tone="info"
      title={title}
      subtitle={time}
      trailing={
        <IconButton
          variant="plain"
          icon="trash-can-outline"
          label={t('watering.deleteLabel', { description })}
          style={styles.deleteButton}
          onPress={() => onDelete(log, description)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ deleteButton: { marginEnd: -SPACING.sm } });
