import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TASK_CATEGORIES } from '../../../domain/schedule/task';
import { CATEGORY_TREATMENTS } from '../../../domain/schedule/taskForm';
import { SCREEN_MARGIN, SPACING } from '../../../styles/tokens';
import { ConflictNotice } from '../../treatments/ConflictNotice';
import { Button, CardList, SwitchRow, Text, TextField } from '../../ui';
import { CATEGORY_BADGES } from '../categoryBadges';
import { ChipScroller } from './ChipScroller';
import { DueDateField } from './DueDateField';
import { MonthChips } from './MonthChips';

function ChipField({ label, children }) {
  return (
    <View style={styles.chipField}>
      <Text aria-hidden variant="captionStrong" color="secondaryText" style={styles.chipLabel}>
        {label}
      </Text>
      {children}
    </View>
  );
}

export function TaskForm({
  values,
  errors,
  draftTask,
  isNew,
  onChange,
  onChangeCategory,
  onChangeDueDate,
  onSave,
}) {
  const { t } = useTranslation();
  const titleInput = useRef(null);
  const categoryOptions = TASK_CATEGORIES.map((category) => ({
    value: category,
    label: t(`tasks.categories.${category}`),
    icon: CATEGORY_BADGES[category].icon,
  }));
  const treatments = CATEGORY_TREATMENTS[values.category] ?? [];
  const getTreatmentOption = (treatment) => ({
    value: treatment,
    label: t(`tasks.treatments.${treatment ?? 'none'}`),
  });

  function handleSave() {
    // Focusing scrolls the field and its error into view.
    if (values.title.trim() === '' || errors.title) titleInput.current.focus();
    onSave();
  }

  return (
    <>
      <TextField
        ref={titleInput}
        label={t('tasks.form.title')}
        value={values.title}
        error={errors.title}
        returnKeyType="done"
        onChangeText={(title) => onChange({ title })}
      />
      <ChipField label={t('tasks.form.category')}>
        <ChipScroller
          label={t('tasks.form.category')}
          options={categoryOptions}
          value={values.category}
          onSelect={onChangeCategory}
        />
      </ChipField>
      {treatments.length > 1 && (
        <ChipField key={values.category} label={t('tasks.form.treatment')}>
          <ChipScroller
            label={t('tasks.form.treatment')}
            options={treatments.map(getTreatmentOption)}
            value={values.treatment}
            onSelect={(treatment) => onChange({ treatment })}
          />
        </ChipField>
      )}
      <ChipField label={t('tasks.form.month')}>
        <MonthChips
          month={draftTask.month}
          onSelect={(month) => month !== draftTask.month && onChange({ month, dueDate: null })}
        />
      </ChipField>
      <CardList>
        <DueDateField task={draftTask} onChange={onChangeDueDate} />
        {isNew && (
          <SwitchRow
            icon="bell-outline"
            tone="neutral"
            title={t('schedule.reminders.remindMe')}
            value={values.reminder}
            onValueChange={(reminder) => onChange({ reminder })}
          />
        )}
      </CardList>
      <TextField
        multiline
        label={t('tasks.form.notes')}
        value={values.notes}
        error={errors.notes}
        onChangeText={(notes) => onChange({ notes })}
      />
      <ConflictNotice task={draftTask} />
      <Button label={t('common.save')} onPress={handleSave} />
    </>
  );
}

const styles = StyleSheet.create({
  chipField: { marginHorizontal: -SCREEN_MARGIN, gap: 6 },
  chipLabel: { paddingHorizontal: SCREEN_MARGIN + SPACING.xs },
});
