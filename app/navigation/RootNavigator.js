import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAppStore } from '../../stores/AppContext';
import { AboutScreen } from '../screens/AboutScreen';
import { CalculatorScreen } from '../screens/CalculatorScreen';
import { CaptureScreen } from '../screens/CaptureScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PersonalizeScreen } from '../screens/PersonalizeScreen';
import { ProfileFieldScreen } from '../screens/ProfileFieldScreen';
import { ResultScreen } from '../screens/ResultScreen';
import { ScanPickerScreen } from '../screens/ScanPickerScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SoilEntryScreen } from '../screens/SoilEntryScreen';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator();

// Not `presentation: 'modal'`: on iOS a native modal covers the app's sheets and toasts.
const SLIDE_UP_OPTIONS = { animation: 'slide_from_bottom' };

export function RootNavigator() {
  const isOnboarded = useAppStore('profile', (state) => state.profile.disclaimerAccepted);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Main" component={MainTabs} />
          <Stack.Screen name="ScanPicker" component={ScanPickerScreen} options={SLIDE_UP_OPTIONS} />
          <Stack.Screen
            name="Capture"
            component={CaptureScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Result" component={ResultScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen
            name="Compare"
            component={CompareScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="SoilEntry" component={SoilEntryScreen} />
          <Stack.Screen name="Calculator" component={CalculatorScreen} />
          <Stack.Screen name="Personalize" component={PersonalizeScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="ProfileField" component={ProfileFieldScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
