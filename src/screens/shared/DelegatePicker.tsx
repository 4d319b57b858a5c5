import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LabeledField } from '@/components/composites/LabeledField';
import { PickerButton } from '@/components/composites/PickerButton';
import type { UserSummary } from '@/services/generated';

import { PersonPickerSheet } from './PersonPickerSheet';

interface DelegatePickerProps {
  delegate: UserSummary | null;
  onChange: (delegate: UserSummary) => void;
}

export function DelegatePicker({ delegate, onChange }: DelegatePickerProps) {
  const { t } = useTranslation('delegation', { keyPrefix: 'picker' });
  const [isOpen, setIsOpen] = useState(false);

  function selectDelegate(person: UserSummary) {
    setIsOpen(false);
    onChange(person);
  }

  return (
    <LabeledField label={t('label')}>
      <PickerButton
        label={t('label')}
        value={delegate?.name}
        placeholder={t('placeholder')}
        onPress={() => setIsOpen(true)}
      />
      <PersonPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('title')}
        selectedId={delegate?.id}
        onSelect={selectDelegate}
      />
    </LabeledField>
  );
}
