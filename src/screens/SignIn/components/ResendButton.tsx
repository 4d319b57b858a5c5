import { useTranslation } from 'react-i18next';

import { Button } from '@/components/primitives/Button';
import { Typography } from '@/components/primitives/Typography';

import { useCountdown } from '../hooks/useCountdown';

const RESEND_DELAY_SECONDS = 60;

interface ResendButtonProps {
  isLoading: boolean;
  /** Calling `onSent` restarts the countdown. */
  onResend: (onSent: () => void) => void;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** A countdown that becomes a button once the server allows a new code. */
export function ResendButton({ isLoading, onResend }: ResendButtonProps) {
  const { t } = useTranslation('account');
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);

  if (remainingSeconds > 0) {
    return (
      <Typography variant="detail" color="textMuted">
        {t('code.resendIn', { time: formatCountdown(remainingSeconds) })}
      </Typography>
    );
  }
  return (
    <Button
      variant="link"
      size="compact"
      label={t('code.resend')}
      isLoading={isLoading}
      onPress={() => onResend(restart)}
    />
  );
}
