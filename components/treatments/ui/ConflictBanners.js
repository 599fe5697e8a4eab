import { useTranslation } from 'react-i18next';

import { useTaskText } from '../../schedule/hooks/useTaskText';
import { useFormatters } from '../../common/hooks/useFormatters';
import { Banner } from '../../ui';

export function ConflictBanners({ conflicts }) {
  const { t } = useTranslation();
  const { formatMonth, formatRate } = useFormatters();
  const getTaskText = useTaskText();

  function getMessageValues({ otherTask, month, totalGramsPerM2, limitGramsPerM2 }) {
    if (otherTask) {
      return { task: getTaskText(otherTask).title, month: formatMonth(otherTask.month) };
    }
    return limitGramsPerM2
      ? { total: formatRate(totalGramsPerM2), limit: formatRate(limitGramsPerM2) }
      : { month: formatMonth(month) };
  }

  return conflicts.map((conflict) => (
    <Banner
      key={conflict.type}
      tone="warning"
      icon="alert"
      message={t(`conflicts.${conflict.type}`, getMessageValues(conflict))}
    />
  ));
}
