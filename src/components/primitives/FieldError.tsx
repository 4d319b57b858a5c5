import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Typography role="alert" variant="caption" color="danger">
      {message}
    </Typography>
  );
}
