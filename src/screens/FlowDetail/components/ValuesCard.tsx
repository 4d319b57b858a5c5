import { Fragment } from 'react';

import { Card } from '@/components/primitives/Card';
import { Divider } from '@/components/primitives/Divider';
import {
  formatValue,
  getFieldAttachments,
  groupFields,
  type FieldGroup,
} from '@/formatting/fieldValues';
import type { FormField } from '@/forms/fields';
import { getTableRows, isBlank } from '@/forms/values';
import { useLanguage } from '@/locales/i18n';
import { RatingStars } from '@/screens/shared/RatingStars';
import type { FlowDetail } from '@/services/generated';

import { AttachmentValue } from './AttachmentValue';
import { LabeledValue, ValueGrid } from './LabeledValue';
import { TableValue } from './TableValue';

/** Leaves out empty fields, and the first text field, which the overview shows as the title. */
function getVisibleFields({ fields, values, title }: FlowDetail): FormField[] {
  const titleField = fields.find((field) => field.type === 'text');
  return fields.filter((field) => {
    const value = values[field.key];
    const isTitle = field === titleField && value === title;
    return !isTitle && (field.type === 'checkbox' || !isBlank(value));
  });
}

function GroupValues({ flow, group }: { flow: FlowDetail; group: FieldGroup }) {
  const language = useLanguage();

  if (group.kind === 'table') {
    return <TableValue field={group.field} rows={getTableRows(flow.values[group.field.key])} />;
  }
  if (group.kind === 'attachments') {
    const attachments = getFieldAttachments(flow, group.field);
    return <AttachmentValue field={group.field} attachments={attachments} />;
  }
  return (
    <ValueGrid>
      {group.fields.map((field) => {
        const value = flow.values[field.key];
        return (
          <LabeledValue
            key={field.key}
            label={field.label}
            text={formatValue(field, value, language)}
          >
            {field.type === 'rating' ? <RatingStars value={Number(value)} /> : null}
          </LabeledValue>
        );
      })}
    </ValueGrid>
  );
}

export function ValuesCard({ flow }: { flow: FlowDetail }) {
  const groups = groupFields(getVisibleFields(flow));
  if (groups.length === 0) return null;

  return (
    <Card className="gap-3.5">
      {groups.map((group, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <GroupValues flow={flow} group={group} />
        </Fragment>
      ))}
    </Card>
  );
}
