import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/composites/Banner';
import { AppLogo } from '@/components/primitives/AppLogo';
import { Typography } from '@/components/primitives/Typography';
import { useSessionStore } from '@/stores/session';

import { AuthHeading } from './components/AuthHeading';
import { HeaderlessLayout } from './components/HeaderlessLayout';
import { SignInForm } from './components/SignInForm';

export function SignInScreen() {
  const { t } = useTranslation(['account', 'errors']);
  const endReason = useSessionStore((state) => state.endReason);
  return (
    <HeaderlessLayout>
      <AuthHeading
        emblem={<AppLogo />}
        title={t('signIn.title')}
        description={t('signIn.description')}
      />
      {endReason && endReason !== 'signed_out' && (
        <Banner tone="warning" message={t(`errors:${endReason}`)} />
      )}
      <SignInForm />
      <Typography variant="caption" color="textMuted" className="mt-auto pt-4 text-center">
        {t('signIn.tagline')}
      </Typography>
    </HeaderlessLayout>
  );
}
