import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** An error that a screen reader speaks when it appears. */
export function ErrorText({ message, ...props }) {
  useAnnouncement(message);

  return (
    <Text role="alert" variant="caption" color="danger" {...props}>
      {message}
    </Text>
  );
}
