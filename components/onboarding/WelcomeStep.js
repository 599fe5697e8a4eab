import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { findLanguage } from '../../services/i18n/languages';
import { SPACING } from '../../styles/tokens';
import { useProfile } from '../common/hooks/useProfile';
import { Button, HeroScreen, LawnScene, ListRow, Text } from '../ui';
import { STEPS } from './steps';

// The hero gets what the text and buttons leave of the window's height.
const CONTENT_HEIGHT = 470;
const MIN_HERO_HEIGHT = 150;
// The height at which the scene shows about as much lawn as house and sky.
const SCENE_HEIGHT = 270;

const BENEFITS = [
  { id: 'identify', icon: 'line-scan', tone: 'primary' },
  { id: 'plan', icon: 'calendar-month', tone: 'warning' },
  { id: 'privacy', icon: 'lock-outline', tone: 'info' },
];

export function WelcomeStep({ navigation }) {
  const { t } = useTranslation();
  const { language } = useProfile();
  const { height: windowHeight } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const heroHeight = Math.max(MIN_HERO_HEIGHT, windowHeight - top - bottom - CONTENT_HEIGHT);

  return (
    <HeroScreen
      hero={<LawnScene skyOffset={(top + heroHeight - SCENE_HEIGHT) / 2} />}
      heroHeight={heroHeight}
      footer={
        <>
          <Button
            variant="text"
            icon="translate"
            label={findLanguage(language).name}
            accessibilityHint={t('profile.fields.language')}
            onPress={() => navigation.navigate('language')}
          />
          <Button label={t('onboarding.start')} onPress={() => navigation.navigate(STEPS[0])} />
        </>
      }
    >
      <View style={styles.content}>
        <Text role="heading" variant="title" style={styles.headline}>
          {t('onboarding.headline')}
        </Text>
        {BENEFITS.map(({ id, icon, tone }) => (
          <ListRow
            key={id}
            icon={icon}
            tone={tone}
            title={t(`onboarding.benefits.${id}.title`)}
            subtitle={t(`onboarding.benefits.${id}.detail`)}
          />
        ))}
      </View>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.sm },
  headline: { maxWidth: 300, marginVertical: SPACING.sm },
});
