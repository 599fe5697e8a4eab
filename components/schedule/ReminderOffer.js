import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../styles/tokens';
import { Button, Card, ListRow, Row } from '../ui';
import { useActiveTasks } from './hooks/useActiveTasks';
import { useReminderToggle } from './hooks/useReminderToggle';

/** Renders nothing unless a task's reminder is waiting for the notification permission. */
export function ReminderOffer() {
  const { t } = useTranslation();
  const tasks = useActiveTasks();
  const { needsPermission, setEnabled } = useReminderToggle();

  if (!needsPermission || !tasks.some((task) => task.reminder)) return null;

  return (
    <Card style={styles.card}>
      <ListRow
        isTopAligned
        icon="bell-outline"
        tone="info"
        title={t('schedule.reminders.name')}
        subtitle={t('schedule.reminders.offer')}
      />
      <Row>
        <Button
          variant="text"
          label={t('schedule.reminders.notNow')}
          style={styles.button}
          onPress={() => setEnabled(false)}
        />
        <Button
          variant="secondary"
          label={t('schedule.reminders.turnOn')}
          style={styles.button}
          onPress={() => setEnabled(true)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, gap: 0 },
  button: { flexGrow: 1, flexBasis: 120 },
});
