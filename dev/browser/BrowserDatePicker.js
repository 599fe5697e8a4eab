import { parseDayKey, toDayKey } from '../../domain/dates';

/** The `DatePicker` service as a date input. */
export function BrowserDatePicker({ value, accessibilityLabel, onValueChange }) {
  function handleChange({ target }) {
    if (target.value) {
      onValueChange({}, parseDayKey(target.value));
    }
  }

  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      value={toDayKey(value)}
      style={{ font: '16px sans-serif', padding: 10 }}
      onChange={handleChange}
    />
  );
}
