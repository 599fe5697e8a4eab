import { Path } from 'react-native-svg';

import { useTheme } from '../../../styles/theme';
import { Swatch } from './Swatch';

const QUESTION_MARK_PATH = 'M18 19a6 6 0 1 1 9 5.2c-2 1.2-3 2.2-3 4.3M24 35h0';

export function UnknownSwatch() {
  const { colors } = useTheme();

  return (
    <Swatch backgroundColor={colors.neutralTint}>
      <Path
        d={QUESTION_MARK_PATH}
        fill="none"
        stroke={colors.neutral}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Swatch>
  );
}
