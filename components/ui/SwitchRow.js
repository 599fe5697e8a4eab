import { Switch, View } from 'react-native';

import { useTheme } from '../../styles/theme';
import { ListRow } from './ListRow';

/** A ListRow that toggles when pressed anywhere, and is one element for a screen reader. */
export function SwitchRow({ value, onValueChange, ...props }) {
  const { colors } = useTheme();

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            thumbColor={colors.onDark}
            trackColor={{ true: colors.primary, false: colors.outline }}
          />
        </View>
      }
      {...props}
    />
  );
}
