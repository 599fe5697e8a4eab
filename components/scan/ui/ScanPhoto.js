import { StyleSheet, View } from 'react-native';

import { SCANNER_COLORS } from '../../../styles/tokens';
import { StoredPhoto } from '../../common/ui/StoredPhoto';
import { ScannerIllustration } from '../../ui';

/** A scan's photo at `style`'s size, or the scanner's illustration for typed values. */
export function ScanPhoto({ scan, illustrationWidth, style }) {
  if (scan.imageFileName !== null) {
    return <StoredPhoto fileName={scan.imageFileName} style={style} />;
  }
  return (
    <View style={[styles.frame, { backgroundColor: SCANNER_COLORS[scan.type] }, style]}>
      <ScannerIllustration type={scan.type} width={illustrationWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
