import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../../stores/AppContext';
import { useApiErrorMessage } from '../../common/hooks/useApiErrorMessage';
import { useDiscardGuard } from '../../common/hooks/useDiscardGuard';
import { useIsOnline } from '../../common/hooks/useEnvironment';
import { useOverlays } from '../../common/hooks/useOverlays';
import { useIsPremium } from '../../common/hooks/useQuota';
import { usePlanInput } from './usePlanInput';
import { usePlanRequest } from './usePlanRequest';

export function usePersonalize() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const isPremium = useIsPremium();
  const isOnline = useIsOnline();
  const getApiErrorMessage = useApiErrorMessage();
  const { openPaywall, showToast } = useOverlays();
  const { fields, hasChanges, validateInput } = usePlanInput();
  const { request, sendRequest, resetRequest } = usePlanRequest();
  const finish = useDiscardGuard(hasChanges);

  function submitInput() {
    const input = validateInput();
    if (input) {
      sendRequest(input);
    }
  }

  function acceptTasks(tasks) {
    finish(() => {
      stores.tasks.getState().addTasks(tasks);
      showToast({ message: t('treatments.added', { count: tasks.length }) });
      const params = { month: tasks[0].month };
      navigation.navigate('Main', { screen: 'Schedule', params }, { pop: true });
    });
  }

  return {
    status: isPremium ? request.status : 'locked',
    proposals: request.proposals,
    errorMessage: request.status === 'failed' ? getApiErrorMessage(request.errorCode) : null,
    isOnline,
    fields,
    onSubmit: submitInput,
    onEdit: resetRequest,
    onAccept: acceptTasks,
    onUnlock: () => openPaywall({ reason: 'personalize' }),
    onBack: navigation.goBack,
  };
}
