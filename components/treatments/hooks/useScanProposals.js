import { isExcludedHerbicideTask } from '../../../domain/schedule/herbicideTasks';
import { createScanTask } from '../../../domain/treatments/scanTasks';
import { useScanAdvice } from '../../scan/hooks/useScanAdvice';
import { useNow } from '../../common/hooks/useEnvironment';
import { useProfile } from '../../common/hooks/useProfile';
import { useScanSteps } from './useScanSteps';

/** Returns the tasks that follow from `scan`. */
export function useScanProposals(scan) {
  const profile = useProfile();
  const now = useNow();
  const { result, isHerbicideAdvice } = useScanAdvice(scan);

  return useScanSteps(scan)
    .map((step) => createScanTask({ step, scan: { ...scan, result }, isHerbicideAdvice, now }))
    .filter((task) => !isExcludedHerbicideTask(task, profile));
}
