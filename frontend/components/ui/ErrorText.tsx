import { LiveText } from './LiveText';

export function ErrorText({ message, isCentered }: { message: string; isCentered?: boolean }) {
  return (
    <LiveText role="alert" variant="captionStrong" color="danger" isCentered={isCentered}>
      {message}
    </LiveText>
  );
}
