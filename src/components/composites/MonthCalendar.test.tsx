import { fireEvent, render, screen } from '@testing-library/react-native';

import { MonthCalendar } from './MonthCalendar';

function renderCalendar(props = {}) {
  const onChange = jest.fn();
  render(
    <MonthCalendar mode="range" value={null} today="2027-03-09" onChange={onChange} {...props} />,
  );
  return onChange;
}

function getDay(dayOfMonth: number) {
  return screen.getByRole('button', { name: new RegExp(` ${dayOfMonth} March 2027`) });
}

const ONE_DAY = { start: '2027-03-24', end: '2027-03-24' };

it('extends a one-day range to a later day', () => {
  const onChange = renderCalendar({ value: ONE_DAY });

  fireEvent.press(getDay(30));

  expect(onChange).toHaveBeenCalledWith({ start: '2027-03-24', end: '2027-03-30' });
});

it.each([
  ['an earlier day', { value: ONE_DAY }, 10],
  ['a finished range', { value: { start: '2027-03-01', end: '2027-03-05' } }, 10],
  ['single mode', { value: ONE_DAY, mode: 'single' }, 30],
])('starts a new selection for %s', (_, props, dayOfMonth) => {
  const onChange = renderCalendar(props);

  fireEvent.press(getDay(dayOfMonth));

  const date = `2027-03-${dayOfMonth}`;
  expect(onChange).toHaveBeenCalledWith({ start: date, end: date });
});

it('disables the days outside minDate and maxDate', () => {
  renderCalendar({ minDate: '2027-03-10', maxDate: '2027-03-20' });

  const states = [9, 10, 20, 21].map((day) => getDay(day).props.accessibilityState.disabled);

  expect(states).toEqual([true, false, false, true]);
});

it('opens at the nearest month that has a selectable day', () => {
  renderCalendar({ minDate: '2027-06-15' });

  expect(screen.getByRole('heading', { name: 'June 2027' })).toBeOnTheScreen();
});

it('stops a year step at maxDate', () => {
  renderCalendar({ maxDate: '2027-08-31', hasYearButtons: true });

  fireEvent.press(screen.getByRole('button', { name: 'Next year' }));

  expect(screen.getByRole('heading', { name: 'August 2027' })).toBeOnTheScreen();
});

it('includes a mark in the name of its day', () => {
  renderCalendar({ marks: { '2027-03-26': { color: 'info', label: 'Good Friday' } } });

  expect(getDay(26)).toHaveAccessibleName('Friday 26 March 2027, Good Friday');
});
