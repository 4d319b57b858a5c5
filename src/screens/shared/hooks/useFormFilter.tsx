import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/composites/ChoiceSheet';
import { QueryFallback } from '@/components/composites/QueryFallback';
import { IconButton } from '@/components/primitives/IconButton';
import { IconTile } from '@/components/primitives/IconTile';
import { useFormList } from '@/hooks/forms';

import { FormIcon } from '../FormIcon';

/** Returns the parts of a filter by form: its button, its sheet and its entry for ActiveFilters. */
export function useFormFilter(
  formId: string | undefined,
  onChange: (formId: string | undefined) => void,
) {
  const { t } = useTranslation('lists');
  const [isOpen, setIsOpen] = useState(false);
  const query = useFormList();
  const forms = query.data ?? [];
  const openSheet = () => setIsOpen(true);
  const options = [
    { value: undefined, label: t('filters.allForms'), leading: <IconTile icon="albums-outline" /> },
    ...forms.map((form) => ({
      value: form.id,
      label: form.name,
      leading: <FormIcon name={form.icon} />,
    })),
  ];

  return {
    label: forms.find((form) => form.id === formId)?.name,
    onRemove: () => onChange(undefined),
    openSheet,
    button: (
      <IconButton
        icon="options-outline"
        color="textMuted"
        label={t('filters.form')}
        onPress={openSheet}
      />
    ),
    sheet: (
      <ChoiceSheet
        title={t('filters.form')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={formId}
        onChange={onChange}
        footer={!query.data && <QueryFallback query={query} />}
      />
    ),
  };
}
