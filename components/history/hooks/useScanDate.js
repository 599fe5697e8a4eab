import { useTodayKey } from '../../common/hooks/useEnvironment';
import { useFormatters } from '../../common/hooks/useFormatters';

/** Returns a function that gives the day of a scan, such as "Today" or "6 April". */
export function useScanDate() {
  const { formatRelativeDay } = useFormatters();
  const todayKey = useTodayKey();

  return function getScanDate(scan) {
    return formatRelativeDay(scan.createdAt, todayKey);
  };
}
