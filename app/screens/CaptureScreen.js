import { useCapture } from '../../components/scan/hooks/useCapture';
import { CaptureView } from '../../components/scan/ui/CaptureView';

function Capture({ type, photo, onBack }) {
  return (
    <CaptureView {...useCapture({ initialType: type, photo })} photo={photo} onBack={onBack} />
  );
}

/** `route.params` is `{ type, photo }`. `type` is null for a photo recovered after a restart. */
export function CaptureScreen({ navigation, route }) {
  const { type, photo } = route.params;

  // Another photo starts with a new crop and no error.
  return <Capture key={photo.uri} type={type} photo={photo} onBack={navigation.goBack} />;
}
