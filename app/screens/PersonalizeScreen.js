import { usePersonalize } from '../../components/personalize/hooks/usePersonalize';
import { PlanForm } from '../../components/personalize/ui/PlanForm';
import { PlanLoading } from '../../components/personalize/ui/PlanLoading';
import { PlanLocked } from '../../components/personalize/ui/PlanLocked';
import { PlanPreview } from '../../components/personalize/ui/PlanPreview';

const VIEWS_BY_STATUS = {
  locked: PlanLocked,
  idle: PlanForm,
  failed: PlanForm,
  loading: PlanLoading,
  done: PlanPreview,
};

export function PersonalizeScreen() {
  const { status, ...props } = usePersonalize();
  const StatusView = VIEWS_BY_STATUS[status];

  return <StatusView {...props} />;
}
