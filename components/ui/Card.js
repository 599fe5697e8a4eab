import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../styles/theme';
import { RADIUS, SPACING } from '../../styles/tokens';

export function Card({ style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded, style]} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between them. */
export function CardList({ children, style, ...props }) {
  const styles = useStyles();

  return (
    <View style={[styles.surface, styles.list, style]} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  surface: { backgroundColor: colors.surface, borderRadius: RADIUS.card },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  list: { paddingHorizontal: SPACING.lg },
  divider: { height: 1, backgroundColor: colors.divider },
}));
