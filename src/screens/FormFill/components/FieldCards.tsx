import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/Card';
import { groupFields } from '@/formatting/fieldValues';
import type { FormField } from '@/forms/fields';
import type { UploadQueue } from '@/stores/uploadQueue';

import { CheckboxField, MultiselectField, RatingField } from '../fields/ChoiceFields';
import { DateField } from '../fields/DateField';
import { DropdownField } from '../fields/DropdownField';
import { FileField } from '../fields/FileField';
import { SignatureField } from '../fields/SignatureField';
import { TableField } from '../fields/TableField';
import { NumberField, TextField } from '../fields/TextFields';
import { TimeField } from '../fields/TimeField';
import { useScrollAnchor } from '../hooks/useErrorScrolling';

interface FieldCardsProps {
  fields: FormField[];
  queue: UploadQueue;
}

// Memoized so that a change of the save status or the footer re-renders no field.
export const FieldCards = memo(function FieldCards({ fields, queue }: FieldCardsProps) {
  return groupFields(fields).map((group, index) => (
    <Card key={index} className="gap-3.5">
      {(group.kind === 'scalars' ? group.fields : [group.field]).map((field) => (
        <AnchoredField key={field.key} field={field} fields={fields} queue={queue} />
      ))}
    </Card>
  ));
});

type FieldInputProps = FieldCardsProps & { field: FormField };

function AnchoredField(props: FieldInputProps) {
  const anchorRef = useScrollAnchor(props.field.key);
  return (
    <View ref={anchorRef} collapsable={false}>
      <FieldInput {...props} />
    </View>
  );
}

function FieldInput({ field, fields, queue }: FieldInputProps) {
  switch (field.type) {
    case 'text':
    case 'longtext':
    case 'email':
      return <TextField field={field} />;
    case 'number':
      return <NumberField field={field} />;
    case 'date':
      return <DateField field={field} />;
    case 'time':
      return <TimeField field={field} />;
    case 'dropdown':
      return <DropdownField field={field} />;
    case 'multiselect':
      return <MultiselectField field={field} />;
    case 'checkbox':
      return <CheckboxField field={field} />;
    case 'rating':
      return <RatingField field={field} />;
    case 'file':
    case 'image':
      return <FileField field={field} fields={fields} queue={queue} />;
    case 'signature':
      return <SignatureField field={field} queue={queue} />;
    case 'table':
      return <TableField field={field} />;
  }
}
