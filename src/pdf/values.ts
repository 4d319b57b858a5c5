import {
  formatValue,
  getFieldAttachments,
  groupFields,
  type FieldGroup,
} from '@/formatting/fieldValues';
import { FORMATTERS } from '@/formatting/formatters';
import type { AttachmentField, FormField } from '@/forms/fields';
import { getTableRows } from '@/forms/values';
import type { AttachmentSummary } from '@/services/generated';

import { getTranslator, type DocumentContext } from './documentContext';
import { html, renderText, type Markup } from './html';
import { renderTable } from './table';

export function renderEntry(label: string, value: Markup | string, className = ''): Markup {
  return html`<div class="${className}">
    <dt>${renderText(label)}</dt>
    <dd>${value}</dd>
  </div>`;
}

function renderEmptyField(context: DocumentContext, { label }: FormField): Markup {
  const text = getTranslator(context)('notProvided');
  return renderEntry(label, html`<span class="muted">${text}</span>`, 'field');
}

function renderScalarField(context: DocumentContext, field: FormField): Markup {
  const text = formatValue(field, context.flow.values[field.key], context.language);
  return text
    ? renderEntry(field.label, renderText(text), 'field')
    : renderEmptyField(context, field);
}

function renderAttachment(context: DocumentContext, attachment: AttachmentSummary): Markup {
  const dataUri = context.images.get(attachment.id);
  const size = FORMATTERS[context.language].formatFileSize(attachment.sizeBytes);
  const caption = html`${renderText(attachment.name)} <span class="muted">· ${size}</span>`;
  if (!dataUri) return html`<p class="file">${caption}</p>`;
  return html`<figure>
    <img src="${dataUri}" alt="${attachment.name}" />
    <figcaption>${caption}</figcaption>
  </figure>`;
}

function renderAttachmentField(context: DocumentContext, field: AttachmentField): Markup {
  const attachments = getFieldAttachments(context.flow, field);
  if (attachments.length === 0) return renderEmptyField(context, field);
  const items = attachments.map((attachment) => renderAttachment(context, attachment));
  return renderEntry(field.label, html`${items}`, `field ${field.type}-field`);
}

function renderGroup(context: DocumentContext, group: FieldGroup): Markup {
  switch (group.kind) {
    case 'scalars':
      return html`<dl>${group.fields.map((field) => renderScalarField(context, field))}</dl>`;
    case 'attachments':
      return html`<dl>${renderAttachmentField(context, group.field)}</dl>`;
    case 'table': {
      const rows = getTableRows(context.flow.values[group.field.key]);
      return rows.length > 0
        ? renderTable(context, group.field, rows)
        : html`<dl>${renderEmptyField(context, group.field)}</dl>`;
    }
  }
}

export function renderValues(context: DocumentContext): Markup[] {
  return groupFields(context.flow.fields).map((group) => renderGroup(context, group));
}
