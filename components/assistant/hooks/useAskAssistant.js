import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useServices } from '../../../stores/AppContext';

/**
 * Returns a function that opens the assistant with `scan` (`{ type, result }`), the photo at
 * `photoUri`, or both attached. The photo is copied, so it outlasts its scan being deleted.
 */
export function useAskAssistant() {
  const navigation = useNavigation();
  const { photoEditor } = useServices();
  const isCopyingRef = useRef(false);

  // A scan is worth asking about even if its photo file is missing.
  const copyPhoto = (uri, edits) =>
    photoEditor.preparePhoto({ uri }, edits).then(
      (photo) => photo.uri,
      () => null,
    );

  return async function askAssistant({ scan = null, photoUri, edits }) {
    if (isCopyingRef.current) {
      return;
    }
    isCopyingRef.current = true;
    const attachment = { scan, photoUri: photoUri && (await copyPhoto(photoUri, edits)) };
    isCopyingRef.current = false;
    navigation.navigate('Main', { screen: 'Assistant', params: { attachment } }, { pop: true });
  };
}
