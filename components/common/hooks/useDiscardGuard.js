import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useOverlays } from './useOverlays';

/**
 * Asks before the screen is left while `hasChanges`. Returns `finish(action)`, which runs the
 * screen's final action once and lets it navigate away without the question.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const { confirmDiscard } = useOverlays();
  const isFinishedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isFinishedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  // A screen that stays in the stack can be edited and finished again.
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        isFinishedRef.current = false;
      }),
    [navigation],
  );

  return function finish(action) {
    if (!isFinishedRef.current) {
      isFinishedRef.current = true;
      action();
    }
  };
}
