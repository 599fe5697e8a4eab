import { Sheet } from '../../ui';
import { PhotoSourceButtons } from './PhotoSourceButtons';

/** Offers the camera and the library under `children`, and closes once `onPicked` has finished. */
export function PhotoSourceSheet({ title, onPicked, onClose, children }) {
  async function handlePicked(photo) {
    await onPicked(photo);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <PhotoSourceButtons onPicked={handlePicked} />
    </Sheet>
  );
}
