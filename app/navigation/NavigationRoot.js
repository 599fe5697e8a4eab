import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { OverlayHost } from '../../components/common/ui/OverlayHost';
import { StorageNotice } from '../../components/common/ui/StorageNotice';
import { SheetHost } from '../../components/ui/SheetHost';
import { useTheme } from '../../styles/theme';

/** The navigation container, with the hosts of sheets, toasts, dialogs and storage notices. */
export function NavigationRoot({ children }) {
  const { colors, isDark, isRightToLeft } = useTheme();

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={navigationTheme} direction={isRightToLeft ? 'rtl' : 'ltr'}>
      <SheetHost>
        <StorageNotice>{children}</StorageNotice>
      </SheetHost>
      <OverlayHost />
    </NavigationContainer>
  );
}
