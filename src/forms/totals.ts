import { Big } from 'big.js';

import { getNumberError } from './numbers';

const TOTAL_DECIMAL_PLACES = 2;

/**
 * Sums the `columnKey` cells of `rows`, rounded half away from zero to two decimals.
 * Blank and invalid cells count as zero.
 */
export function sumColumn(
  rows: readonly Partial<Record<string, string | null>>[],
  columnKey: string,
): string {
  return rows
    .map((row) => row[columnKey] ?? '')
    .filter((cell) => getNumberError(cell) === null)
    .reduce((sum, cell) => sum.plus(cell), new Big(0))
    .round(TOTAL_DECIMAL_PLACES, Big.roundHalfUp)
    .toFixed(TOTAL_DECIMAL_PLACES);
}
