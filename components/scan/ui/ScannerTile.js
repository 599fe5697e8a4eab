import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SCANNER_COLORS, SPACING } from '../../../styles/tokens';
import { ScannerIllustration, Text, Touchable, useFontScale } from '../../ui';

// Wide enough for two tiles a row, and for one when the text is enlarged.
const MIN_WIDTH = 130;

export function ScannerTile({ type, disabled, onPress }) {
  const { t } = useTranslation();
  const fontScale = useFontScale();

  return (
    <Touchable
      aria-label={t(`scan.types.${type}`)}
      accessibilityHint={t(`scan.purposes.${type}`)}
      disabled={disabled}
      style={[
        styles.tile,
        { minWidth: MIN_WIDTH * fontScale, backgroundColor: SCANNER_COLORS[type] },
      ]}
      onPress={onPress}
    >
      <View style={styles.illustration}>
        <ScannerIllustration type={type} width={108} />
      </View>
      <Text variant="row" color="onDark">
        {t(`scan.types.${type}`)}
      </Text>
      <Text variant="caption" color="onDark">
        {t(`scan.purposes.${type}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1, padding: 14, borderRadius: RADIUS.tile },
  illustration: { marginBottom: SPACING.sm, alignItems: 'center' },
});
