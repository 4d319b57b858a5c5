import { formatValue } from '@/formatting/fieldValues';
import { FORMATTERS } from '@/formatting/formatters';
import type { FieldOfType, TableColumn, TableRow } from '@/forms/fields';
import { sumColumn } from '@/forms/totals';

import { getTranslator, type DocumentContext } from './documentContext';
import { html, renderText, type Markup } from './html';

// More columns do not fit the page's width. They continue in a table with the same row numbers.
const MAX_COLUMN_COUNT = 6;
// Two such blocks fit a page, as does one whose rows each wrap to four lines.
const BLOCK_ROW_COUNT = 12;

/** Splits `items` into the fewest chunks of at most `maxSize`, and of similar size. */
function splitEvenly<Item>(items: Item[], maxSize: number): Item[][] {
  const chunkCount = Math.ceil(items.length / maxSize);
  const chunkSize = Math.ceil(items.length / chunkCount);
  return Array.from({ length: chunkCount }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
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

function renderGrid(columns: TableColumn[], bodyRows: Markup[]): Markup {
  const headers = columns.map(
    ({ type, label }) => html`<th class="${type}">${renderText(label)}</th>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th class="index">#</th>
        ${headers}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}

function renderColumns(
  context: DocumentContext,
  columns: TableColumn[],
  rows: TableRow[],
): Markup[] {
  const bodyRows = rows.map(
    (row, index) =>
      html`<tr>
        <td class="index muted">${index + 1}</td>
        ${renderCells(columns, (column) => formatValue(column, row[column.key], context.language))}
      </tr>`,
  );
  if (columns.some(({ type }) => type === 'number')) {
    bodyRows.push(renderTotalRow(context, columns, rows));
  }
  if (context.repeatsTableHeaders) return [renderGrid(columns, bodyRows)];

  // Pages then break between blocks, each of which has its own header.
  return splitEvenly(bodyRows, BLOCK_ROW_COUNT).map(
    (blockRows) => html`<div class="block">${renderGrid(columns, blockRows)}</div>`,
  );
}

export function renderTable(
  context: DocumentContext,
  field: FieldOfType<'table'>,
  rows: TableRow[],
): Markup {
  return html`
    <h3>${renderText(field.label)}</h3>
    ${splitEvenly(field.columns, MAX_COLUMN_COUNT).map((columns) => renderColumns(context, columns, rows))}
  `;
}
