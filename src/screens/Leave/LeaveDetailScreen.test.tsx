import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createPage } from '@/testing/fakeApi';
import { pressControl } from '@/testing/interactions';
import { createFlowInboxItem } from '@/testing/listFactories';
import { LENA, SOFIA } from '@/testing/people';
import { renderScreen, setOnline } from '@/testing/renderScreen';

import { LeaveDetailScreen } from './LeaveDetailScreen';
import {
  createAbsence,
  createCalendar,
  createLeaveDetail,
  freezeDate,
} from './testing/leaveFactories';

const PATH = '/leave/requests/leave-1';
const PENDING_WITHDRAWAL = {
  status: 'approved',
  isWithdrawalPending: true,
  withdrawal: {
    status: 'pending',
    reason: 'Trip cancelled',
    requestedAt: '2020-02-17T12:00:00Z',
    decider: null,
    decidedAt: null,
    comment: null,
  },
};

freezeDate();

function renderDetail(overrides = {}, { routes = {}, fromInbox = false } = {}) {
  const defaults = {
    [`GET ${PATH}`]: createLeaveDetail(overrides),
    [`GET ${PATH}/calendar`]: createCalendar(),
    [`POST ${PATH}/.+`]: createLeaveDetail(overrides),
  };
  return renderScreen(LeaveDetailScreen, {
    routes: { ...defaults, ...routes },
    params: { requestId: 'leave-1', fromInbox },
  });
}

async function approveInSheet() {
  await pressControl('button', 'Approve');
  await screen.findByLabelText(/^Comment/);
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Approve' }).at(-1)));
}

it('shows the dates, the reason and the balance if approved', async () => {
  await renderDetail({ canDecide: true });

  expect(await screen.findByText('Tue 24 Mar')).toBeOnTheScreen();
  expect(screen.getByText('Visiting my parents')).toBeOnTheScreen();
  expect(screen.getByText('14.5 of 25 left if approved')).toBeOnTheScreen();
});

it('shows who else is away', async () => {
  const calendar = createCalendar({ absences: [createAbsence('2020-03-25')] });

  await renderDetail({ canDecide: true }, { routes: { [`GET ${PATH}/calendar`]: calendar } });

  expect(await screen.findByText('1 overlap')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sofia Lind, 25 Mar Away')).toBeOnTheScreen();
});

it('does not claim that nobody is away when the calendar failed to load', async () => {
  await renderDetail(
    {},
    { routes: { [`GET ${PATH}/calendar`]: createErrorResponse(500, 'internal_error') } },
  );

  expect(await screen.findByText(/couldn’t be loaded/)).toBeOnTheScreen();
});

it('shows the decider, on whose behalf they acted, and the comment', async () => {
  await renderDetail({
    status: 'declined',
    waitingWith: null,
    decider: SOFIA,
    onBehalfOf: LENA,
    comment: 'Release week',
  });

  expect(await screen.findByText('Sofia Lind')).toBeOnTheScreen();
  expect(screen.getByText('On behalf of Lena Weber')).toBeOnTheScreen();
  expect(screen.getByText('Release week')).toBeOnTheScreen();
});

it('shows when the withdrawal was requested', async () => {
  await renderDetail(PENDING_WITHDRAWAL);

  expect(await screen.findByText(/17 Feb/)).toBeOnTheScreen();
});

it('shows a withdrawal whose time is unknown', async () => {
  const withdrawal = { ...PENDING_WITHDRAWAL.withdrawal, requestedAt: null };

  await renderDetail({ ...PENDING_WITHDRAWAL, withdrawal });

  expect(await screen.findByText('Asked to withdraw')).toBeOnTheScreen();
});

it('names the withdrawal in the confirmation of its approval', async () => {
  const routes = { [`POST ${PATH}/.+`]: createLeaveDetail({ status: 'withdrawn' }) };
  await renderDetail({ ...PENDING_WITHDRAWAL, canDecide: true }, { routes });

  await approveInSheet();

  expect(await screen.findByText(/^Approved: Withdrawal request · /)).toBeOnTheScreen();
});

it.each([
  ['the request', {}, 'act'],
  ['a pending withdrawal', PENDING_WITHDRAWAL, 'withdrawal/act'],
])('approves %s', async (_name, overrides, expectedAction) => {
  const { api } = await renderDetail({ ...overrides, canDecide: true });

  await approveInSheet();

  await waitFor(() =>
    expect(api.getRequests(`POST ${PATH}/${expectedAction}`)).toMatchObject([
      { body: { action: 'approve' } },
    ]),
  );
});

it('opens the next item after a decision from the Inbox', async () => {
  const routes = { 'GET /inbox': createPage([createFlowInboxItem()]) };
  const { getCurrentRoute } = await renderDetail({ canDecide: true }, { routes, fromInbox: true });

  await approveInSheet();

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('FlowDetail'));
});

it.each([
  [{ canCancel: true }, 'Cancel request', 'Yes, cancel it', 'cancel'],
  [{ status: 'approved', canWithdraw: true }, 'Withdraw leave', 'Ask to withdraw', 'withdrawal'],
  [
    { ...PENDING_WITHDRAWAL, canCancelWithdrawal: true },
    'Keep this leave',
    'Yes, keep it',
    'withdrawal/cancel',
  ],
])(
  'sends the requester’s action after a confirmation (%#)',
  async (overrides, label, confirmLabel, expectedAction) => {
    const { api } = await renderDetail(overrides);

    await pressControl('button', label);
    await pressControl('button', confirmLabel);

    await waitFor(() => expect(api.getRequests(`POST ${PATH}/${expectedAction}`)).toHaveLength(1));
  },
);

it('disables Cancel request while offline', async () => {
  await renderDetail({ canCancel: true });
  await screen.findByRole('button', { name: 'Cancel request' });

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Cancel request' })).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

it('explains a request that a holiday cancelled', async () => {
  await renderDetail({ status: 'cancelled', days: '0', waitingWith: null });

  expect(await screen.findByText(/these dates became holidays/)).toBeOnTheScreen();
});

it('says when the request is no longer available', async () => {
  await renderDetail({}, { routes: { [`GET ${PATH}`]: createErrorResponse(404, 'not_found') } });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
