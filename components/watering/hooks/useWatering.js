import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { parseDayKey } from '../../../domain/dates';
import { listOtherWeeks, listWeekDays } from '../../../domain/watering/week';
import { useAppStore, useServices } from '../../../stores/AppContext';
import { useTodayKey } from '../../common/hooks/useEnvironment';
import { useFormatters } from '../../common/hooks/useFormatters';
import { useOverlays } from '../../common/hooks/useOverlays';
import { useProfile } from '../../common/hooks/useProfile';
import { useForecast } from '../../weather/hooks/useForecast';
import { useWateringWeek } from './useWateringWeek';

export function useWatering() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatDepth } = useFormatters();
  const { showToast, confirmAction } = useOverlays();
  const { sprinklerRateMmPerHour, lat } = useProfile();
  const todayKey = useTodayKey();
  const { forecast } = useForecast();
  const { weekLogs, progress, advice } = useWateringWeek();
  const { records, hasOlderRecords, logWatering, removeRecord, loadOlderRecords } =
    useAppStore('waterLogs');

  const otherWeeks = useMemo(() => {
    const weeks = listOtherWeeks(records, parseDayKey(todayKey));
    // The oldest loaded week can continue on the next page, so its total is not final.
    return hasOlderRecords ? weeks.slice(0, -1) : weeks;
  }, [records, hasOlderRecords, todayKey]);

  function handleLog(level) {
    const log = logWatering(level, new Date());
    if (log === null) return;
    haptics.playSuccess();
    showToast({
      message: t('watering.logged', { amount: formatDepth(log.amountMm) }),
      actionLabel: t('common.undo'),
      onAction: () => removeRecord(log.id),
    });
  }

  async function handleDelete(log, description) {
    const isConfirmed = await confirmAction({
      title: t('watering.deleteTitle'),
      message: description,
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) removeRecord(log.id);
  }

  return {
    todayKey,
    forecast,
    hasLocation: lat !== null,
    progress,
    advice,
    weekLogs,
    weekDays: listWeekDays(weekLogs, forecast, parseDayKey(todayKey)),
    otherWeeks,
    sprinklerRateMmPerHour,
    onLog: handleLog,
    onDelete: handleDelete,
    onLoadOlder: loadOlderRecords,
  };
}
