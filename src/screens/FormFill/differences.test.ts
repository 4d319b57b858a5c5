import { listDifferences } from './differences';
import { createField, EXPENSES, PURPOSE, RECEIPTS } from './testing/renderFormFill';

function listTexts(field, own, other = {}) {
  const blank = { values: {}, uploads: [] };
  const differences = listDifferences([field], { ...blank, ...own }, { ...blank, ...other }, 'en');
  return differences.map(({ ownText, otherText }) => [ownText, otherText]);
}

it('treats a blank answer and a missing one as equal', () => {
  expect(listTexts(PURPOSE, { values: { purpose: '' } })).toEqual([]);
});

it('shows an invalid number as typed', () => {
  const field = createField('number', 'Price');

  expect(listTexts(field, { values: { price: 'about 5' } })).toEqual([['about 5', '']]);
});

it('shows a table as one line for each filled row, in column order', () => {
  const expenses = [{ amount: '12.50', item: 'Lunch' }, {}, { item: 'Taxi' }];

  expect(listTexts(EXPENSES, { values: { expenses } })).toEqual([['Lunch · 12.50\nTaxi', '']]);
});

it('lists different files that have the same name', () => {
  const upload = { fieldKey: 'receipts', name: 'scan.pdf' };
  const own = { uploads: [{ ...upload, id: 'file-1' }] };
  const other = { uploads: [{ ...upload, id: 'file-2' }] };

  expect(listTexts(RECEIPTS, own, other)).toEqual([['scan.pdf', 'scan.pdf']]);
});
