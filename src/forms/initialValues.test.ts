import { createInitialValues } from './initialValues';

const COLUMNS = [
  { key: 'item', type: 'text' },
  { key: 'amount', type: 'number' },
];

function getValue(field, savedValue, attachments = []) {
  return createInitialValues([{ key: 'field', ...field }], { field: savedValue }, attachments)
    .field;
}

describe('createInitialValues', () => {
  it('keeps values by key and drops those of removed fields', () => {
    const values = createInitialValues(
      [{ key: 'purpose', type: 'longtext' }],
      { purpose: 'Lunch', removed: 'Old' },
      [],
    );

    expect(values).toEqual({ purpose: 'Lunch' });
  });

  it('keeps an invalid number for the user to correct', () => {
    expect(getValue({ type: 'number' }, '1,234')).toBe('1,234');
  });

  it('drops a value that the new type cannot show', () => {
    expect(getValue({ type: 'date' }, 'next week')).toBe('');
  });

  it('drops a removed choice', () => {
    expect(getValue({ type: 'multiselect', choices: ['A', 'B'] }, ['B', 'C'])).toEqual(['B']);
  });

  it('keeps table cells by column key', () => {
    const rows = getValue({ type: 'table', columns: COLUMNS }, [{ item: 'Taxi', removed: 'x' }]);

    expect(rows).toEqual([{ item: 'Taxi', amount: '' }]);
  });

  it('starts a table with one blank row', () => {
    expect(getValue({ type: 'table', columns: COLUMNS }, undefined)).toEqual([
      { item: '', amount: '' },
    ]);
  });

  it('refers only to attachments that exist', () => {
    const attachments = [{ id: 'kept', fieldKey: 'field' }];

    expect(getValue({ type: 'file' }, ['kept', 'missing'], attachments)).toEqual(['kept']);
  });
});
