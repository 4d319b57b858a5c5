import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LabeledInput } from '@/components/composites/LabeledInput';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Switch } from '@/components/primitives/Switch';
import { AttachmentInput } from '@/screens/shared/uploads/AttachmentInput';

import type { LeaveForm } from '../hooks/useLeaveForm';

const MAX_REASON_LENGTH = 2000;

export function OptionsCard({ form }: { form: LeaveForm }) {
  const { t } = useTranslation('leave', { keyPrefix: 'apply' });
  const [isAttaching, setIsAttaching] = useState(form.hasAttachment);
  return (
    <Card className="gap-3">
      <Switch
        label={t('halfDay')}
        description={t(form.balance?.allowHalfDay ? 'halfDayHint' : 'halfDayNotAllowed')}
        isOn={form.halfDay}
        isDisabled={!form.canBeHalfDay}
        onChange={(halfDay) => form.updateInput({ halfDay })}
      />
      <LabeledInput
        label={t('reason')}
        placeholder={t('reasonPlaceholder')}
        value={form.reason}
        onChangeText={(reason) => form.updateInput({ reason })}
        maxLength={MAX_REASON_LENGTH}
        returnKeyType="done"
      />
      {isAttaching ? (
        <AttachmentInput queue={form.uploadQueue} maxCount={1} label={t('attachment')} />
      ) : (
        <Button
          label={t('addAttachment')}
          variant="link"
          size="compact"
          icon="add"
          className="-my-2 self-start"
          onPress={() => setIsAttaching(true)}
        />
      )}
    </Card>
  );
}
