import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '@/testing/interactions';
import { LENA } from '@/testing/people';
import { renderScreen } from '@/testing/renderScreen';

import { TeamCalendarScreen } from './TeamCalendarScreen';
import { createAbsence, createCalendar, freezeDate } from './testing/leaveFactories';

freezeDate();

function renderCalendar(absences = [createAbsence('2020-03-11')]) {
  return renderScreen(TeamCalendarScreen, {
    routes: { 'GET /leave/calendar': createCalendar({ absences }) },
  });
}

it('shows a colleague as Away, without a link', async () => {
  await renderCalendar();

  expect(await screen.findByText('11 Mar · Away')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Sofia Lind/ })).toBeNull();
});

it('opens the request of a direct report', async () => {
  const request = { id: 'leave-7', leaveTypeName: 'Sick leave', status: 'pending' };
  const { getCurrentRoute } = await renderCalendar([createAbsence('2020-03-11', { request })]);

  await pressControl('button', 'Sofia Lind, 11 Mar · Sick leave, Pending');

  expect(getCurrentRoute()).toMatchObject({
    name: 'LeaveDetail',
    params: { requestId: 'leave-7' },
  });
});

it.each([
  ['button', 'Next week', { start: '2020-03-16', end: '2020-03-22' }],
  ['radio', 'Month', { start: '2020-03-01', end: '2020-03-31' }],
])('loads the period behind the %s "%s"', async (role, name, expectedRange) => {
  const { api } = await renderCalendar();

  await pressControl(role, name);

  await waitFor(() =>
    expect(api.requests.at(-1)?.params).toEqual({ scope: 'team', ...expectedRange }),
  );
});

it('lists only the people away on the chosen day', async () => {
  await renderCalendar([createAbsence('2020-03-11'), createAbsence('2020-03-12', { user: LENA })]);
  await pressControl('radio', 'Month');

  fireEvent.press(await screen.findByLabelText('Thursday 12 March 2020, 1 away'));

  expect(screen.getByText('Lena Weber')).toBeOnTheScreen();
  expect(screen.queryByText('Sofia Lind')).toBeNull();
});

it('ignores leave that has no working day in the period', async () => {
  await renderCalendar([createAbsence('2020-03-14', { workingDates: [] })]);

  expect(await screen.findByText('Nobody is away')).toBeOnTheScreen();
});

it('collapses the grid of a large team', async () => {
  const users = Array.from({ length: 12 }, (_, index) => ({
    id: `user-${index}`,
    name: `Person ${index}`,
  }));
  await renderCalendar(users.map((user) => createAbsence('2020-03-11', { user })));
  await screen.findByLabelText('Person 0, 11 Mar Away');
  expect(screen.queryByLabelText('Person 11, 11 Mar Away')).toBeNull();

  await pressControl('button', 'Show all 13');

  expect(screen.getByLabelText('Person 11, 11 Mar Away')).toBeOnTheScreen();
});
