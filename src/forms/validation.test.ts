import cases from '../../server/tests/forms/field_cases.json';
import { createFormSchema } from './validation';

/** Returns the error codes by path, with the server's notation for table cells. */
function validateValue(fieldName, value) {
  try {
    createFormSchema([cases.fields[fieldName]]).validateSync(
      { field: value },
      { abortEarly: false },
    );
    return {};
  } catch (error) {
    return Object.fromEntries(
      error.inner.map(({ path, message }) => [path.replace(/\[(\d+)\]/, '.$1'), message]),
    );
  }
}

describe('the cases shared with the server', () => {
  it.each(cases.values)('$name', ({ field, value, errors }) => {
    expect(validateValue(field, value)).toEqual(errors);
  });

  it.each(cases.lengths)('$name', ({ field, unit, count, errors }) => {
    const value = Array.isArray(unit) ? Array(count).fill(unit).flat() : unit.repeat(count);

    expect(validateValue(field, value)).toEqual(errors);
  });
});
