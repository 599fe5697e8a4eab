import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { useTheme } from '../../styles/theme';

export const ICON_FONT = MaterialCommunityIcons.font;

const DIRECTIONAL_ICON_NAME = /^(arrow|chevron)-(left|right)$/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

/** A decorative icon. Arrows and chevrons are mirrored in right-to-left languages. */
export function Icon({ name, size = 22, color = 'text' }) {
  const { colors, isRightToLeft } = useTheme();

  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isRightToLeft && DIRECTIONAL_ICON_NAME.test(name) && MIRRORED_STYLE}
    />
  );
}
