import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useLeaveDraftStore } from '@/stores/leaveDraft';
import { createErrorResponse, TIMEOUT_FAILURE } from '@/testing/fakeApi';
import { pressControl } from '@/testing/interactions';
import { LENA } from '@/testing/people';
import { renderScreen, setOnline } from '@/testing/renderScreen';

import { ApplyLeaveScreen } from './ApplyLeaveScreen';
import {
  createAbsence,
  createBalance,
  createCalendar,
  createLeaveDetail,
  createOverview,
  createPreview,
  freezeDate,
} from './testing/leaveFactories';

const SUBMIT_ROUTE = 'POST /leave/requests';
const APPROVER_ROUTES = {
  'GET /leave/delegate-offer': { isApprover: true, suggestedDelegate: LENA },
};

freezeDate();

async function renderForm(routes = {}) {
  const defaults = {
    'GET /leave/overview': createOverview(),
    'GET /leave/calendar': createCalendar(),
    'GET /leave/delegate-offer': { isApprover: false, suggestedDelegate: null },
    'POST /leave/preview': createPreview(),
    [SUBMIT_ROUTE]: createLeaveDetail(),
  };
  const result = await renderScreen(ApplyLeaveScreen, { routes: { ...defaults, ...routes } });

  async function submitForm() {
    const requestCount = result.api.getRequests(SUBMIT_ROUTE).length;
    await pressControl('button', 'Submit');
    await waitFor(() =>
      expect(result.api.getRequests(SUBMIT_ROUTE)).toHaveLength(requestCount + 1),
    );
    return result.api.getRequests(SUBMIT_ROUTE).at(-1)?.body;
  }
  return { ...result, submitForm };
}

async function pressDays(...days: number[]) {
  for (const day of days)
    fireEvent.press(await screen.findByLabelText(new RegExp(`day ${day} March`)));
}

async function typeReason(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Reason'), text);
}

it('disables Submit until a date is chosen', async () => {
  await renderForm();

  expect(await screen.findByRole('button', { name: 'Submit' })).toBeDisabled();
});

it('marks holidays and existing leave in the calendar', async () => {
  const holidays = [{ date: '2020-03-17', name: 'St Patrick’s Day' }];

  await renderForm({
    'GET /leave/calendar': createCalendar({ holidays, absences: [createAbsence('2020-03-20')] }),
  });

  expect(await screen.findByLabelText('Tuesday 17 March 2020, St Patrick’s Day')).toBeOnTheScreen();
  expect(screen.getByLabelText('Friday 20 March 2020, Your leave')).toBeOnTheScreen();
});

it('shows the count, the days not counted and the balance afterwards', async () => {
  const holidays = [{ date: '2020-03-17', name: 'St Patrick’s Day' }];
  await renderForm({ 'POST /leave/preview': createPreview({ holidays, weekendDayCount: 2 }) });

  await pressDays(13, 18);

  expect(await screen.findByText('3 days')).toBeOnTheScreen();
  expect(screen.getByText('Not counted: St Patrick’s Day, 2 weekend days')).toBeOnTheScreen();
  expect(screen.getByText('11.5 left after this')).toBeOnTheScreen();
});

it.each([
  [
    createPreview({ years: [{ year: 2020, days: '3', available: '2', remaining: '-1' }] }),
    'Your 2020 balance for Annual leave is 2 days. This request needs 3 days.',
  ],
  [
    createPreview({ overlap: { start: '2020-03-18', end: '2020-03-20' } }),
    'You already have leave on 18 – 20 Mar. Choose other dates.',
  ],
  [createErrorResponse(422, 'no_working_days'), 'These dates contain no working days.'],
])('explains a refusal before Submit (%#)', async (preview, expectedMessage) => {
  await renderForm({ 'POST /leave/preview': preview });

  await pressDays(16, 18);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

it('submits the chosen type, dates and reason', async () => {
  const { submitForm } = await renderForm();
  await pressControl('radio', 'Study leave · 5');
  await pressDays(16, 18);
  await typeReason('Exam');

  expect(await submitForm()).toMatchObject({
    leaveTypeId: 'type-study',
    start: '2020-03-16',
    end: '2020-03-18',
    halfDay: false,
    reason: 'Exam',
    delegateId: null,
  });
});

it('opens the submitted request without asking to discard it', async () => {
  const { submitForm, getCurrentRoute } = await renderForm();
  await pressDays(16);
  await typeReason('Exam');

  await submitForm();

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('LeaveDetail'));
});

it('shows the balances of the year in which the leave starts', async () => {
  await renderForm({ 'GET /leave/balances': [createBalance({ year: 2019, available: '2' })] });
  for (let stepCount = 0; stepCount < 3; stepCount += 1)
    await pressControl('button', 'Previous month');

  fireEvent.press(screen.getByLabelText('Monday 2 December 2019'));

  expect(await screen.findByRole('radio', { name: 'Annual leave · 2' })).toBeOnTheScreen();
});

it('submits a half day', async () => {
  const { submitForm } = await renderForm();
  await pressDays(16);
  await pressControl('switch', 'Half day');

  expect(await submitForm()).toMatchObject({ halfDay: true });
});

it('drops the half day when the range grows', async () => {
  const { submitForm } = await renderForm();
  await pressDays(16);
  await pressControl('switch', 'Half day');
  await pressDays(17);

  expect(await submitForm()).toMatchObject({ halfDay: false });
});

it('disables Half day for a type that forbids it', async () => {
  await renderForm();

  await pressControl('radio', 'Study leave · 5');

  expect(screen.getByRole('switch', { name: 'Half day' })).toBeDisabled();
});

it('repeats the same request after a timeout', async () => {
  const { submitForm } = await renderForm({ [SUBMIT_ROUTE]: TIMEOUT_FAILURE });
  await pressDays(16);
  const firstBody = await submitForm();
  await screen.findByRole('alert');

  expect(await submitForm()).toEqual(firstBody);
});

it('presets the delegate of an approver', async () => {
  const { submitForm } = await renderForm(APPROVER_ROUTES);
  await pressDays(16);

  expect(await submitForm()).toMatchObject({ delegateId: LENA.id });
});

it('sends no delegate once the handover is switched off', async () => {
  const { submitForm } = await renderForm(APPROVER_ROUTES);
  await pressDays(16);
  await pressControl('switch', 'Hand over my approvals');

  expect(await submitForm()).toMatchObject({ delegateId: null });
});

it('sends no delegate for past dates', async () => {
  const { submitForm } = await renderForm(APPROVER_ROUTES);
  await pressDays(9);

  expect(await submitForm()).toMatchObject({ delegateId: null });
});

it('disables Submit while offline', async () => {
  await renderForm();
  await pressDays(16);
  await screen.findByText('3 days');

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

it('asks before it discards a typed reason', async () => {
  const { getCurrentRoute } = await renderForm();
  await typeReason('Exam');

  await pressControl('button', 'Back');
  expect(getCurrentRoute()?.name).toBe('Tested');
  await pressControl('button', 'Discard');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
});

it('restores the input of a form that closed without a navigation', async () => {
  await renderForm();
  await pressDays(16, 18);
  await typeReason('Exam');
  screen.unmount();

  const { submitForm } = await renderForm();

  expect(await submitForm()).toMatchObject({
    start: '2020-03-16',
    end: '2020-03-18',
    reason: 'Exam',
  });
});

it('deletes a discarded draft', async () => {
  await renderForm();
  await typeReason('Exam');

  await pressControl('button', 'Back');
  await pressControl('button', 'Discard');

  expect(useLeaveDraftStore.getState().draft).toBeNull();
});

it('deletes the draft of a submitted request', async () => {
  const { submitForm } = await renderForm();
  await pressDays(16);
  await typeReason('Exam');

  await submitForm();

  await waitFor(() => expect(useLeaveDraftStore.getState().draft).toBeNull());
});

it('points to the administrator when no leave type exists', async () => {
  await renderForm({ 'GET /leave/overview': createOverview({ balances: [] }) });

  expect(await screen.findByText('Leave isn’t set up yet')).toBeOnTheScreen();
});
