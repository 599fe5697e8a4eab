import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR } from '../../styles/tokens';

// Only iOS announces the keyboard before it moves.
const [SHOW_EVENT, HIDE_EVENT] =
  Platform.OS === 'ios'
    ? ['keyboardWillShow', 'keyboardWillHide']
    : ['keyboardDidShow', 'keyboardDidHide'];

export function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, () => setIsVisible(true)),
      Keyboard.addListener(HIDE_EVENT, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isVisible;
}

/** The distance from the bottom of the screen to the floating tab bar. */
export function useTabBarOffset() {
  return Math.max(useSafeAreaInsets().bottom, TAB_BAR.minBottomOffset);
}

/** The height that the home indicator and, inside a tab, the floating tab bar cover. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardVisible = useIsKeyboardVisible();

  if (isKeyboardVisible) {
    return 0;
  }
  return isInsideTabs ? tabBarOffset + TAB_BAR.height : bottom;
}
