import { useSchedule } from '../../components/schedule/hooks/useSchedule';
import { ScheduleView } from '../../components/schedule/ui/ScheduleView';

export function ScheduleScreen() {
  return <ScheduleView {...useSchedule()} />;
}
