import { useTranslation } from 'react-i18next';

import { MONTHS } from '../../../domain/schedule/months';
import { useFormatters } from '../../common/hooks/useFormatters';
import { ChipScroller } from './ChipScroller';

export function MonthChips({ month, ...props }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const options = MONTHS.map((value) => ({
    value,
    label: formatMonth(value, 'short'),
    'aria-label': formatMonth(value),
  }));

  return <ChipScroller label={t('tasks.form.month')} options={options} value={month} {...props} />;
}
