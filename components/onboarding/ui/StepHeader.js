import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING, TOOLBAR_HEIGHT } from '../../../styles/tokens';
import { useFormatters } from '../../common/hooks/useFormatters';
import { IconButton, ProgressBar, Text } from '../../ui';
import { STEPS } from '../steps';

export function StepHeader({ step, onBack }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const stepNumber = STEPS.indexOf(step) + 1;
  const label = t('onboarding.progress', {
    step: formatNumber(stepNumber),
    total: formatNumber(STEPS.length),
  });

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
      <View style={styles.progress}>
        <ProgressBar
          ratio={stepNumber / STEPS.length}
          label={label}
          height={8}
          trackColor="neutralTint"
        />
      </View>
      <Text
        aria-hidden
        variant="captionStrong"
        color="secondaryText"
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOOLBAR_HEIGHT,
    marginBottom: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  progress: { flex: 1 },
  label: { maxWidth: '45%' },
});
