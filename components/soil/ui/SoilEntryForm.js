import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NUTRIENTS } from '../../../domain/soil/nutrients';
import { SPACING } from '../../../styles/tokens';
import { Button, ErrorText, Screen, ScreenHeader, SectionHeader, Text } from '../../ui';
import { NutrientFields } from './NutrientFields';
import { PhFields } from './PhFields';

export function SoilEntryForm({ getFieldProps, error, onSubmit, onBack }) {
  const { t } = useTranslation();

  // The field with the error may be scrolled out of view, so the footer repeats it.
  const footer = (
    <>
      {Boolean(error) && <ErrorText message={error} variant="captionStrong" isCentered />}
      <Button label={t('soil.entry.submit')} onPress={onSubmit} />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('soil.entry.title')} onBack={onBack} />} footer={footer}>
      <Text color="secondaryText" style={styles.intro}>
        {t('soil.entry.intro')}
      </Text>
      <PhFields {...getFieldProps('ph')} />
      {NUTRIENTS.map((nutrient) => (
        <View key={nutrient} style={styles.section}>
          <SectionHeader title={t(`soil.fields.${nutrient}`)} />
          <NutrientFields {...getFieldProps(nutrient)} />
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: SPACING.xs },
  section: { gap: SPACING.md },
});
