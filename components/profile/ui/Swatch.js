import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { RADIUS } from '../../../styles/tokens';

const SWATCH_SIZE = 52;

/** A rounded square for a drawing whose coordinates run from 0 to 48. */
export function Swatch({ backgroundColor, children }) {
  return (
    <View aria-hidden style={[styles.swatch, { backgroundColor }]}>
      <Svg width={SWATCH_SIZE} height={SWATCH_SIZE} viewBox="0 0 48 48">
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ swatch: { borderRadius: RADIUS.badge, overflow: 'hidden' } });
