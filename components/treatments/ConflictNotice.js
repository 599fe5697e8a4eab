import { findTaskConflicts } from '../../domain/treatments/conflicts';
import { usePlanContext } from './hooks/usePlanContext';
import { ConflictBanners } from './ui/ConflictBanners';

/** Warns of the conflicts between a saved or draft `task` and the rest of the schedule. */
export function ConflictNotice({ task }) {
  const context = usePlanContext();
  return <ConflictBanners conflicts={findTaskConflicts({ task, ...context })} />;
}
