import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useFontScale } from './fontScale';

it.each([
  [1.3, 1.3],
  [3.6, 2],
])('scales sizes for a system font scale of %d by %d', (fontScale, expectedScale) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  const { result } = renderHook(useFontScale);

  expect(result.current).toBe(expectedScale);
});
