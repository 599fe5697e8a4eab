import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DisclaimerStep } from '../../components/onboarding/DisclaimerStep';
import { QuestionStep } from '../../components/onboarding/QuestionStep';
import { QUESTION_STEPS } from '../../components/onboarding/steps';
import { WelcomeStep } from '../../components/onboarding/WelcomeStep';
import { ProfileFieldScreen } from './ProfileFieldScreen';

const Stack = createNativeStackNavigator();

/** A route for each step, so that Android's back button and the iOS swipe go back one step. */
export function OnboardingScreen() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="welcome" component={WelcomeStep} />
      <Stack.Screen
        name="language"
        component={ProfileFieldScreen}
        initialParams={{ field: 'language' }}
      />
      {QUESTION_STEPS.map((field) => (
        <Stack.Screen key={field} name={field} component={QuestionStep} />
      ))}
      <Stack.Screen name="disclaimer" component={DisclaimerStep} />
    </Stack.Navigator>
  );
}
