import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/tokens';

/** Lays out chips, tags or buttons in a line that wraps. */
export function Row({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
