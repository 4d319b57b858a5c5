import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/primitives/Button';
import { ErrorBanner } from '@/screens/shared/ErrorBanner';
import { hasErrorCode } from '@/services/ApiError';

interface ChallengeSubmitButtonProps {
  label: string;
  request: { error: unknown; isPending: boolean };
  isDisabled: boolean;
  onPress: () => void;
}

/** Submits a code. Once the challenge is no longer valid, it leads back to request a new one. */
export function ChallengeSubmitButton({ request, ...buttonProps }: ChallengeSubmitButtonProps) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <>
      <ErrorBanner error={request.error} />
      {hasErrorCode(request.error, 'too_many_attempts', 'challenge_expired') ? (
        <Button label={t('code.startAgain')} className="mt-2.5" onPress={navigation.goBack} />
      ) : (
        <Button {...buttonProps} className="mt-2.5" isLoading={request.isPending} />
      )}
    </>
  );
}
