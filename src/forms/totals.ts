import Big from 'big.js';

import { isCanonicalNumber } from './numbers';

const TOTAL_DECIMAL_PLACES = 2;

/**
 * Sums the `columnKey` cells of `rows`, rounded half away from zero to two decimals.
 * Cells that are empty or not in the API's decimal format count as zero.
 */
export function sumColumn(
  rows: readonly Partial<Record<string, string | null>>[],
  columnKey: string,
): string {
  return rows
    .map((row) => row[columnKey] ?? '')
    .filter(isCanonicalNumber)
    .reduce((sum, cell) => sum.plus(cell), new Big(0))
    .round(TOTAL_DECIMAL_PLACES, Big.roundHalfUp)
    .toFixed(TOTAL_DECIMAL_PLACES);
}
