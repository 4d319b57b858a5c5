import { getStringAsync } from 'expo-clipboard';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showToast } from '@/components/composites/Toast';
import { Button } from '@/components/primitives/Button';
import { IconTile } from '@/components/primitives/IconTile';
import { Typography } from '@/components/primitives/Typography';
import { useResendCode } from '@/hooks/auth';
import { ErrorBanner } from '@/screens/shared/ErrorBanner';
import { CODE_LENGTH, parseCode } from '@/session/signInCode';

import { AuthHeading } from './AuthHeading';
import { CodeInput } from './CodeInput';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 60;

interface CodeEntryProps {
  challenge: string;
  email: string;
  code: string;
  onChange: (code: string) => void;
  onSubmit?: () => void;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The heading and boxes for a mailed code, with Paste and Resend. */
export function CodeEntry({ challenge, email, code, onChange, onSubmit }: CodeEntryProps) {
  const { t } = useTranslation('account');
  const resend = useResendCode();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);

  async function pasteCode() {
    const pastedCode = parseCode(await getStringAsync());
    if (pastedCode.length === CODE_LENGTH) {
      onChange(pastedCode);
    } else {
      showToast(t('code.emptyClipboard'), 'info');
    }
  }

  function handleResent() {
    restart();
    onChange('');
    showToast(t('code.resent'));
  }

  return (
    <>
      <AuthHeading
        emblem={<IconTile icon="mail-unread-outline" tone="accent" size="large" />}
        title={t('code.title')}
        description={<SentToDescription email={email} />}
      />
      <CodeInput code={code} onChange={onChange} onSubmit={onSubmit} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-1.5">
        <Button
          variant="surface"
          size="compact"
          icon="clipboard-outline"
          label={t('code.paste')}
          onPress={pasteCode}
        />
        {remainingSeconds > 0 ? (
          <Typography variant="detail" color="textMuted">
            {t('code.resendIn', { time: formatCountdown(remainingSeconds) })}
          </Typography>
        ) : (
          <Button
            variant="link"
            size="compact"
            label={t('code.resend')}
            isLoading={resend.isPending}
            onPress={() => resend.mutate(challenge, { onSuccess: handleResent })}
          />
        )}
      </View>
      <ErrorBanner error={resend.error} />
    </>
  );
}

function SentToDescription({ email }: { email: string }) {
  const { t } = useTranslation('account');
  const components = { bold: <Typography weight="bold">{email}</Typography> };
  return <Trans t={t} i18nKey="code.description" components={components} />;
}
