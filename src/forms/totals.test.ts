import cases from '../../server/tests/forms/field_cases.json';
import { toNumberValue } from './numbers';
import { sumColumn } from './totals';

function sumCells(cells) {
  return sumColumn(
    cells.map((amount) => ({ amount })),
    'amount',
  );
}

describe('sumColumn', () => {
  it.each(cases.totals)('$name', ({ cells, total }) => {
    expect(sumCells(cells)).toBe(total);
  });

  it.each([
    [['12,50', '7,25'], '19.75'],
    [['0.1', '0.2'], '0.30'],
    [['1.005'], '1.01'],
    [['1,234', '5'], '5.00'],
  ])('sums %p, typed in English, to %p', (texts, expected) => {
    expect(sumCells(texts.map((text) => toNumberValue(text, '.')))).toBe(expected);
  });
});
