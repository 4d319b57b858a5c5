import { useTranslation } from 'react-i18next';

import { Card } from '@/components/primitives/Card';
import { Switch } from '@/components/primitives/Switch';
import { DelegatePicker } from '@/screens/shared/DelegatePicker';

import type { LeaveForm } from '../hooks/useLeaveForm';

export function DelegateCard({ form }: { form: LeaveForm }) {
  const { t } = useTranslation('leave', { keyPrefix: 'apply' });
  return (
    <Card className="gap-3">
      <Switch
        label={t('delegateSwitch')}
        description={t('delegateHint')}
        isOn={form.isDelegating}
        onChange={(isDelegating) => form.updateInput({ isDelegating })}
      />
      {form.isDelegating && (
        <DelegatePicker
          delegate={form.delegate}
          onChange={(delegate) => form.updateInput({ delegate })}
        />
      )}
    </Card>
  );
}
