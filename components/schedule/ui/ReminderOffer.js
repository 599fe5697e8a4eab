import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../styles/tokens';
import { Button, Card, ListRow, Row } from '../../ui';

export function ReminderOffer({ onAnswer }) {
  const { t } = useTranslation();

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
          onPress={() => onAnswer(false)}
        />
        <Button
          variant="secondary"
          label={t('schedule.reminders.turnOn')}
          style={styles.button}
          onPress={() => onAnswer(true)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm, paddingTop: SPACING.xs, gap: 0 },
  button: { flexGrow: 1, flexBasis: 120 },
});
