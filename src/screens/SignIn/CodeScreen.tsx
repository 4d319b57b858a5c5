import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLayout } from '@/components/layouts/FormLayout';
import { Card } from '@/components/primitives/Card';
import { Checkbox } from '@/components/primitives/Checkbox';
import { useVerifyCode } from '@/hooks/auth';
import type { StackScreenProps } from '@/navigation/routes';
import { CODE_LENGTH } from '@/session/signInCode';

import { ChallengeSubmitButton } from './components/ChallengeSubmitButton';
import { CodeEntry } from './components/CodeEntry';

export function CodeScreen({ route }: StackScreenProps<'Code'>) {
  const { t } = useTranslation('account');
  const { challenge, email } = route.params;
  const verification = useVerifyCode(email);
  const [code, setCode] = useState('');
  const [isTrusted, setIsTrusted] = useState(false);
  const isComplete = code.length === CODE_LENGTH;

  function submitCode() {
    if (isComplete && !verification.isPending) {
      verification.mutate({ challenge, code, trust: isTrusted });
    }
  }

  return (
    <FormLayout>
      <CodeEntry {...route.params} code={code} onChange={setCode} onSubmit={submitCode} />
      <Card>
        <Checkbox
          label={t('code.trust')}
          description={t('code.trustDescription')}
          isChecked={isTrusted}
          onChange={setIsTrusted}
        />
      </Card>
      <ChallengeSubmitButton
        label={t('code.submit')}
        request={verification}
        isDisabled={!isComplete}
        onPress={submitCode}
      />
    </FormLayout>
  );
}
