import { screen } from '@testing-library/react-native';

import { createDraft } from '@/testing/drafts';

import {
  createField,
  EXPENSES,
  pressButton,
  renderFormFill,
  submitAndGetValues,
  typeText,
} from './testing/renderFormFill';

const ROWS = [
  { item: 'Lunch', amount: '12.50' },
  { item: 'Taxi', amount: '7.25' },
];

function renderRows(expenses) {
  return renderFormFill([EXPENSES], { draft: createDraft({ values: { expenses } }) });
}

it('totals the typed rows', async () => {
  await renderFormFill([EXPENSES]);

  typeText('Amount, row 1', '12,50');
  await pressButton('Add row');
  typeText('Amount, row 2', '7.25');

  expect(screen.getByLabelText('Amount total: 19.75')).toBeOnTheScreen();
});

it('shows the rows of a wide table as cards, with a total per number column', async () => {
  const columns = ['Hotel', 'Meals', 'Travel'].map((label) => createField('number', label));
  await renderFormFill([{ ...EXPENSES, columns }]);

  typeText('Hotel, row 1', '1200');
  typeText('Meals, row 1', '45.5');

  expect(screen.getByText('Row 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hotel total: 1,200.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Meals total: 45.50')).toBeOnTheScreen();
});

it('removes a row from the total and the submitted values', async () => {
  const { api } = await renderRows(ROWS);

  await pressButton('Remove row 1');

  expect(screen.getByLabelText('Amount total: 7.25')).toBeOnTheScreen();
  expect(await submitAndGetValues(api)).toEqual({ expenses: [ROWS[1]] });
});

it('restores a removed row at its index', async () => {
  const { api } = await renderRows(ROWS);

  await pressButton('Remove row 1');
  await pressButton('Undo');

  expect(await submitAndGetValues(api)).toEqual({ expenses: ROWS });
});

it('keeps the values of a column whose key is "id"', async () => {
  const { api } = await renderFormFill([{ ...EXPENSES, columns: [createField('text', 'ID')] }]);

  typeText('ID, row 1', 'A-17');
  await pressButton('Add row');

  expect(await submitAndGetValues(api)).toEqual({ expenses: [{ id: 'A-17' }, { id: '' }] });
});

it('marks only the invalid cell', async () => {
  await renderRows([ROWS[0], { item: 'Taxi', amount: 'ten' }]);

  await pressButton('Submit');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number, like 12.50.');
  expect(screen.getByLabelText('Amount, row 2')).toHaveProp('aria-invalid', true);
});

describe('a required table', () => {
  const REQUIRED_MESSAGE = 'Fill in at least one row to continue.';

  beforeEach(() => renderFormFill([{ ...EXPENSES, required: true }]));

  it('refuses a blank row', async () => {
    await pressButton('Submit');

    expect(screen.getByRole('alert')).toHaveTextContent(REQUIRED_MESSAGE);
  });

  it('refuses having no rows', async () => {
    await pressButton('Remove row 1');
    await pressButton('Submit');

    expect(screen.getByRole('alert')).toHaveTextContent(REQUIRED_MESSAGE);
  });

  it('clears its error when the user types in a cell', async () => {
    await pressButton('Submit');

    typeText('Item, row 1', 'L');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('clears its error when the user types in a row added afterwards', async () => {
    await pressButton('Remove row 1');
    await pressButton('Submit');

    await pressButton('Add row');
    typeText('Item, row 1', 'L');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
