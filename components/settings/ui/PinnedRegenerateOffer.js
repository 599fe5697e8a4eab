import { ScrollView, useWindowDimensions } from 'react-native';

import { RegenerateOffer } from '../../schedule/RegenerateOffer';

/** Scrolls within a third of the window, as with large text it would cover the settings. */
export function PinnedRegenerateOffer() {
  const { height: windowHeight } = useWindowDimensions();

  return (
    <ScrollView alwaysBounceVertical={false} style={{ maxHeight: windowHeight / 3 }}>
      <RegenerateOffer />
    </ScrollView>
  );
}
