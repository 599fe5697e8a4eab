import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../common/hooks/useFormatters';
import { useProfile } from '../../common/hooks/useProfile';
import { HerbicideWarning } from '../../common/ui/HerbicideWarning';
import { ConflictNotice } from '../../treatments/ConflictNotice';
import { Button, CardList, ListRow, Row, SwitchRow } from '../../ui';
import { BestDayNote } from '../../weather/BestDayNote';
import { CATEGORY_BADGES } from '../categoryBadges';
import { useDueText } from '../hooks/useDueText';
import { TaskTags } from './TaskTags';

export function TaskDetails({
  occurrence,
  text,
  hasHerbicideWarning,
  hasReminder,
  onChangeReminder,
  onOpenCalculator,
  onToggle,
  onEdit,
  onDelete,
}) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const { areaValue } = useProfile();
  const getDueText = useDueText();
  const { task, status } = occurrence;
  const isCompleted = status === 'completed';
  const areaText = text.amount && t('tasks.amount', { area: formatArea(areaValue) });

  return (
    <>
      <TaskTags occurrence={occurrence} />
      {hasHerbicideWarning && <HerbicideWarning />}
      {!isCompleted && <ConflictNotice task={task} />}
      <BestDayNote occurrence={occurrence} />
      <CardList>
        <ListRow
          {...CATEGORY_BADGES[task.category]}
          title={getDueText(occurrence)}
          subtitle={t(`tasks.categories.${task.category}`)}
        />
        {Boolean(text.rate) && (
          <ListRow
            icon="scale"
            tone="neutral"
            title={text.amount ?? text.rate}
            subtitle={areaText && `${areaText}\n${text.rate}`}
          />
        )}
        {onOpenCalculator && (
          <ListRow
            icon="calculator-variant-outline"
            title={t('tasks.calculator')}
            onPress={onOpenCalculator}
          />
        )}
        {Boolean(text.notes) && (
          <ListRow
            isTopAligned
            icon="text"
            tone="neutral"
            title={task.source === 'custom' ? t('tasks.form.notes') : t('tasks.how')}
            subtitle={text.notes}
          />
        )}
        {Boolean(text.reason) && (
          <ListRow
            isTopAligned
            icon="lightbulb-outline"
            tone="neutral"
            title={t('tasks.why')}
            subtitle={text.reason}
          />
        )}
        <SwitchRow
          icon="bell-outline"
          tone="neutral"
          title={t('schedule.reminders.remindMe')}
          value={hasReminder}
          onValueChange={onChangeReminder}
        />
      </CardList>
      <Button
        icon={isCompleted ? 'undo' : 'check'}
        label={isCompleted ? t('tasks.markNotDone') : t('tasks.markDone')}
        onPress={onToggle}
      />
      <Row>
        <Button
          variant="secondary"
          label={t('tasks.edit')}
          style={styles.action}
          onPress={onEdit}
        />
        <Button
          variant="danger"
          label={t('common.delete')}
          style={styles.action}
          onPress={onDelete}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 130 } });
