import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../styles/tokens';
import { Button, Screen, Text } from '../../ui';

/**
 * The screen around one field's editor. Onboarding and Settings each pass their own `header`.
 * `isCompact` hides the heading and the hint.
 */
export function QuestionLayout({
  field,
  header,
  heading,
  isCompact = false,
  submitLabel,
  submitVariant,
  canSubmit = true,
  onSubmit,
  children,
}) {
  const { t } = useTranslation();

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={submitLabel}
          variant={submitVariant}
          disabled={!canSubmit}
          onPress={() => onSubmit()}
        />
      }
    >
      {!isCompact && (
        <View style={styles.introduction}>
          {Boolean(heading) && (
            <Text role="heading" variant="title">
              {heading}
            </Text>
          )}
          <Text color="secondaryText">{t(`profile.hints.${field}`)}</Text>
        </View>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs, gap: SPACING.sm },
});
