import { formatValue } from '@/formatting/fieldValues';
import { FORMATTERS } from '@/formatting/formatters';
import type { FieldOfType, TableColumn, TableRow } from '@/forms/fields';
import { sumColumn } from '@/forms/totals';

import { getTranslator, type DocumentContext } from './documentContext';
import { html, renderText, type Markup } from './html';

// More columns do not fit the page's width. They continue in a table with the same row numbers.
const MAX_COLUMN_COUNT = 6;

function splitColumns(columns: TableColumn[]): TableColumn[][] {
  const partCount = Math.ceil(columns.length / MAX_COLUMN_COUNT);
  const partSize = Math.ceil(columns.length / partCount);
  return Array.from({ length: partCount }, (_, index) =>
    columns.slice(index * partSize, (index + 1) * partSize),
  );
}

function renderCells(columns: TableColumn[], getText: (column: TableColumn) => string): Markup[] {
  return columns.map(
    (column) => html`<td class="${column.type}">${renderText(getText(column))}</td>`,
  );
}

// The total is a body row, because a <tfoot> would repeat on every page.
function renderTotalRow(
  context: DocumentContext,
  columns: TableColumn[],
  rows: TableRow[],
): Markup {
  const { formatAmount } = FORMATTERS[context.language];
  const cells = renderCells(columns, ({ type, key }) =>
    type === 'number' ? formatAmount(sumColumn(rows, key)) : '',
  );
  return html`<tr class="total-row">
    <td class="index">${getTranslator(context)('flowDetail:values.total')}</td>
    ${cells}
  </tr>`;
}

function renderPart(context: DocumentContext, columns: TableColumn[], rows: TableRow[]): Markup {
  const headers = columns.map(
    ({ type, label }) => html`<th class="${type}">${renderText(label)}</th>`,
  );
  const bodyRows = rows.map(
    (row, index) =>
      html`<tr>
        <td class="index muted">${index + 1}</td>
        ${renderCells(columns, (column) => formatValue(column, row[column.key], context.language))}
      </tr>`,
  );
  const hasTotal = columns.some(({ type }) => type === 'number');
  return html`<table>
    <thead>
      <tr>
        <th class="index">#</th>
        ${headers}
      </tr>
    </thead>
    <tbody>
      ${bodyRows} ${hasTotal && renderTotalRow(context, columns, rows)}
    </tbody>
  </table>`;
}

export function renderTable(
  context: DocumentContext,
  field: FieldOfType<'table'>,
  rows: TableRow[],
): Markup {
  return html`
    <h3>${renderText(field.label)}</h3>
    ${splitColumns(field.columns).map((columns) => renderPart(context, columns, rows))}
  `;
}
