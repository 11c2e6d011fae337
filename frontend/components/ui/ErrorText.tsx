import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from './Text';

/** A form's error, which screen readers announce. */
export function ErrorText({ message, isCentered }: { message: string; isCentered?: boolean }) {
  useAnnouncement(message);
  return (
    <Text
      role="alert"
      aria-live="assertive"
      variant="captionStrong"
      color="danger"
      isCentered={isCentered}
    >
      {message}
    </Text>
  );
}
