import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/composites/Banner';
import { Button } from '@/components/primitives/Button';
import { IconTile } from '@/components/primitives/IconTile';
import { Typography } from '@/components/primitives/Typography';
import { useResendCode } from '@/hooks/auth';
import { ErrorBanner } from '@/screens/shared/ErrorBanner';
import { CODE_LENGTH, parseCode } from '@/session/signInCode';

import { AuthHeading } from './AuthHeading';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

interface CodeEntryProps {
  challenge: string;
  email: string;
  code: string;
  onChange: (code: string) => void;
  onSubmit?: () => void;
}

/** The heading and boxes for a mailed code, with Paste and Resend. */
export function CodeEntry({ challenge, email, code, onChange, onSubmit }: CodeEntryProps) {
  const { t } = useTranslation('account');
  const resend = useResendCode();
  const [isClipboardEmpty, setIsClipboardEmpty] = useState(false);

  async function pasteCode() {
    const pastedCode = parseCode(await getStringAsync());
    if (pastedCode.length === CODE_LENGTH) {
      onChange(pastedCode);
    }
    setIsClipboardEmpty(pastedCode.length < CODE_LENGTH);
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
        <ResendButton
          isLoading={resend.isPending}
          onResend={(onSent) => {
            onChange('');
            resend.mutate(challenge, { onSuccess: onSent });
          }}
        />
      </View>
      {isClipboardEmpty && code.length < CODE_LENGTH && (
        <Banner message={t('code.emptyClipboard')} />
      )}
      {resend.isSuccess && code === '' && <Banner tone="success" message={t('code.resent')} />}
      <ErrorBanner error={resend.error} />
    </>
  );
}

function SentToDescription({ email }: { email: string }) {
  const { t } = useTranslation('account');
  const components = { bold: <Typography weight="bold">{email}</Typography> };
  return <Trans t={t} i18nKey="code.description" components={components} />;
}
