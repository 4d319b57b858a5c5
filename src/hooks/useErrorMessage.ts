import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { errors } from '@/locales/en/errors';
import { ApiError } from '@/services/ApiError';

function isTranslatedCode(code: string): code is keyof typeof errors {
  return code in errors;
}

/** Returns the function that explains any thrown value in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    (error) =>
      error instanceof ApiError && isTranslatedCode(error.code)
        ? t(error.code, { replace: error.details })
        : t('unexpected'),
    [t],
  );
}
