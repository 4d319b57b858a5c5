import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { Card } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { LabelBlock } from '@/components/primitives/LabelBlock';
import { FormIcon } from '@/screens/shared/FormIcon';
import type { FormSummary } from '@/services/generated';

export const FormRow = memo(function FormRow({ form }: { form: FormSummary }) {
  const navigation = useNavigation();
  const description = form.description || form.category;
  return (
    <Card
      aria-label={form.name}
      accessibilityHint={description}
      onPress={() => navigation.navigate('FormFill', { formId: form.id })}
      className="flex-row items-center gap-3"
    >
      <FormIcon name={form.icon} />
      <LabelBlock label={form.name} description={description} />
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
});
