import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FormattersContext } from '../components/common/hooks/useFormatters';
import { createI18n } from '../services/i18n/createI18n';
import { createDateFormatters } from '../services/i18n/dateFormatters';
import { findLanguage } from '../services/i18n/languages';
import { getFormatLocale } from '../services/i18n/locale';
import { createQuantityFormatters } from '../services/i18n/quantityFormatters';
import { AppContext, useAppStore, useServices } from '../stores/AppContext';
import { createTheme, ThemeContext } from '../styles/theme';

function LanguageProvider({ children }) {
  const { device } = useServices();
  const language = useAppStore('profile', (state) => state.profile.language);
  const unitSystem = useAppStore('profile', (state) => state.profile.unitSystem);
  const locale = getFormatLocale(language, device.getLocale().regionCode);
  const { isRightToLeft = false } = findLanguage(language);

  const i18n = useMemo(() => createI18n(language, locale), [language, locale]);
  const formatters = useMemo(
    () => ({
      ...createQuantityFormatters({ t: i18n.t, locale, unitSystem, isRightToLeft }),
      ...createDateFormatters({ t: i18n.t, locale }),
    }),
    [i18n, locale, unitSystem, isRightToLeft],
  );

  useEffect(() => {
    device.setLayoutDirection(isRightToLeft);
  }, [device, isRightToLeft]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}

function ThemeProvider({ children }) {
  const { device } = useServices();
  const systemScheme = useColorScheme();
  const preference = useAppStore('preferences', (state) => state.themePreference);
  const language = useAppStore('profile', (state) => state.profile.language);
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

  const theme = useMemo(
    () => createTheme({ isDark, ...findLanguage(language) }),
    [isDark, language],
  );

  useEffect(() => {
    device.setThemePreference(preference);
  }, [device, preference]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function AppProviders({ context, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppContext value={context}>
          <LanguageProvider>
            <ThemeProvider>{children}</ThemeProvider>
          </LanguageProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
