import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { parseDayKey, toDayKey } from '../../../domain/dates';
import { suggestDueDate } from '../../../domain/schedule/taskForm';
import { useServices } from '../../../stores/AppContext';
import { useTheme } from '../../../styles/theme';
import { SPACING } from '../../../styles/tokens';
import { useTodayKey } from '../../common/hooks/useEnvironment';
import { useFormatters } from '../../common/hooks/useFormatters';
import { IconButton, ListRow } from '../../ui';

// Android's picker is a dialog with its own Cancel; elsewhere it is a calendar inside the form.
const IS_DIALOG = Platform.OS === 'android';
// iOS's calendar needs 320 pt, and the sheet's margins take 32.
const MIN_CALENDAR_WINDOW_WIDTH = 352;

/** `onChange`, which must be stable, receives a day key, or null when the date is removed. */
export function DueDateField({ task, onChange }) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices();
  const { colors, isDark } = useTheme();
  const { formatFullDate } = useFormatters();
  const inlineDisplay =
    useWindowDimensions().width >= MIN_CALENDAR_WINDOW_WIDTH ? 'inline' : 'compact';
  const todayKey = useTodayKey();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pickerDay = task.dueDate ?? suggestDueDate(task.month, todayKey);

  function togglePicker() {
    // The calendar reports no change when its preselected day is tapped.
    if (!IS_DIALOG && !isPickerOpen) onChange(pickerDay);
    setIsPickerOpen(!isPickerOpen);
  }

  const closePicker = useCallback(() => setIsPickerOpen(false), []);
  const handleValueChange = useCallback(
    (_event, date) => {
      if (IS_DIALOG) closePicker();
      onChange(toDayKey(date));
    },
    [closePicker, onChange],
  );

  function removeDate() {
    closePicker();
    onChange(null);
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.summary}>
          <ListRow
            icon="calendar-outline"
            tone="neutral"
            title={task.dueDate ? formatFullDate(task.dueDate) : t('tasks.form.date')}
            subtitle={task.year === null && t('tasks.form.yearly')}
            trailing={task.dueDate ? false : undefined}
            onPress={togglePicker}
          />
        </View>
        {task.dueDate !== null && (
          <IconButton
            icon="close"
            variant="plain"
            label={t('tasks.form.removeDate')}
            onPress={removeDate}
          />
        )}
      </View>
      {isPickerOpen && (
        <DatePicker
          mode="date"
          display={IS_DIALOG ? 'default' : inlineDisplay}
          value={parseDayKey(pickerDay)}
          locale={i18n.language}
          accentColor={colors.primary}
          themeVariant={isDark ? 'dark' : 'light'}
          accessibilityLabel={t('tasks.form.date')}
          style={styles.picker}
          onValueChange={handleValueChange}
          onDismiss={closePicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  picker: { alignSelf: 'center', marginHorizontal: -SPACING.lg },
});
