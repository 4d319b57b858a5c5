import { FORMATTERS } from './formatters';

const { en, vi } = FORMATTERS;

describe('numbers', () => {
  it.each([
    ['1440', '1,440.00'],
    ['1.005', '1.01'],
    ['-1.005', '-1.01'],
    ['-123456.5', '-123,456.50'],
    ['999999999999999.994', '999,999,999,999,999.99'],
  ])('formats the amount %s as %s', (decimal, expected) => {
    expect(en.formatAmount(decimal)).toBe(expected);
  });

  it('uses Vietnamese separators', () => {
    expect(vi.formatAmount('1234567.5')).toBe('1.234.567,50');
  });

  it('does not group the fraction digits', () => {
    expect(en.formatDecimal('1000.123456')).toBe('1,000.123456');
  });

  it.each([
    ['1.0', '1 day'],
    ['0.50', '0.5 days'],
    ['20', '20 days'],
  ])('formats the day count %s as %s', (days, expected) => {
    expect(en.formatDayCount(days)).toBe(expected);
  });

  it.each([
    [1, '1 KB'],
    [86_016, '84 KB'],
    [1_572_864, '1.5 MB'],
    [15_728_640, '15 MB'],
  ])('formats %d bytes as %s', (byteCount, expected) => {
    expect(en.formatFileSize(byteCount)).toBe(expected);
  });
});

describe('dates', () => {
  beforeEach(() => jest.setSystemTime(new Date(2027, 2, 9, 15, 0)));

  it.each([
    ['2027-03-24', '2027-03-24', '24 Mar'],
    ['2027-03-24', '2027-03-30', '24 – 30 Mar'],
    ['2027-03-29', '2027-04-02', '29 Mar – 2 Apr'],
    ['2026-05-04', '2026-05-06', '4 – 6 May 2026'],
    ['2027-12-29', '2028-01-05', '29 Dec 2027 – 5 Jan 2028'],
  ])('formats the range %s to %s as %s', (start, end, expected) => {
    expect(en.formatDateRange(start, end)).toBe(expected);
  });

  it.each([
    ['2027-03-09T15:02', 'Just now'],
    ['2027-03-09T14:50', '10 min ago'],
    ['2027-03-09T13:00', '2 hours ago'],
    ['2027-03-08T23:00', 'Yesterday'],
    ['2027-03-01T09:00', '1 Mar'],
  ])('formats the time %s as %s', (timestamp, expected) => {
    expect(en.formatRelativeTime(timestamp)).toBe(expected);
  });

  it('adds the year to a time in another year', () => {
    expect(en.formatDateTime('2026-03-05T16:20')).toBe('5 Mar 2026, 16:20');
  });

  it('formats a Vietnamese date', () => {
    expect(vi.formatDate('2027-06-14', 'fullDate')).toBe('Thứ Hai, 14 tháng 6 năm 2027');
  });
});
