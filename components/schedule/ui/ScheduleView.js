import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../styles/tokens';
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  SectionLabel,
} from '../../ui';
import { RegenerateOffer } from '../RegenerateOffer';
import { ReminderOffer } from '../ReminderOffer';
import { TaskFormSheet } from '../TaskFormSheet';
import { TaskList } from '../TaskList';
import { TaskSheet } from '../TaskSheet';
import { GrowthCard } from './GrowthCard';
import { MonthChips } from './MonthChips';

export function ScheduleView({
  month,
  groups,
  summary,
  isGrassUnknown,
  areTreatmentsOmitted,
  isAdding,
  openOccurrence,
  onSelectMonth,
  onAdd,
  onCloseForm,
  onOpenTask,
  onCloseTask,
  onRegenerate,
  onScanGrass,
}) {
  const { t } = useTranslation();

  const actions = (
    <>
      <IconButton icon="refresh" label={t('schedule.regenerate.action')} onPress={onRegenerate} />
      <IconButton icon="plus" label={t('tasks.add')} onPress={onAdd} />
    </>
  );
  const header = (
    <>
      <ScreenHeader title={t('tabs.schedule')} actions={actions} />
      <MonthChips isTabList month={month} style={styles.tabs} onSelect={onSelectMonth} />
    </>
  );
  const showTaskMonth = (task) => onSelectMonth(task.month);

  return (
    <Screen header={header}>
      <RegenerateOffer />
      {isGrassUnknown && (
        <Banner
          icon="grass"
          message={t('schedule.unknownGrass')}
          detail={areTreatmentsOmitted && t('schedule.unknownGrassDetail')}
          actionLabel={t('schedule.scanGrass')}
          onAction={onScanGrass}
        />
      )}
      <GrowthCard month={month} {...summary} />
      {groups.map(({ category, occurrences }) => (
        <Fragment key={category}>
          <SectionLabel label={t(`tasks.categories.${category}`)} />
          <TaskList occurrences={occurrences} onOpen={onOpenTask} />
        </Fragment>
      ))}
      {groups.length === 0 && (
        <EmptyState
          icon="calendar-check"
          title={t('schedule.nothingDue')}
          message={t('schedule.emptyMonth')}
        >
          <Button icon="plus" label={t('tasks.add')} onPress={onAdd} />
        </EmptyState>
      )}
      <ReminderOffer />
      {isAdding && <TaskFormSheet month={month} onSaved={showTaskMonth} onClose={onCloseForm} />}
      {openOccurrence && (
        <TaskSheet occurrence={openOccurrence} onSaved={showTaskMonth} onClose={onCloseTask} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { marginBottom: SPACING.sm } });
