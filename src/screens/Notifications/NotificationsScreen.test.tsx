import { screen, waitFor } from '@testing-library/react-native';

import { pullToRefresh } from '@/components/testing/pullToRefresh';
import { createNotification } from '@/testing/factories';
import { createPage } from '@/testing/fakeApi';
import { pressControl } from '@/testing/interactions';
import { getTimestampDaysAgo } from '@/testing/listFactories';
import { renderScreen } from '@/testing/renderScreen';

import { NotificationsScreen } from './NotificationsScreen';

function renderNotifications(...notifications) {
  const count = notifications.filter(({ isRead }) => !isRead).length;
  return renderScreen(NotificationsScreen, {
    routes: {
      'GET /notifications': createPage(notifications),
      'GET /notifications/unread-count': { count },
      'POST /notifications/read': null,
    },
  });
}

it('shows an empty state', async () => {
  await renderNotifications();

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

it('shows one heading for each day', async () => {
  await renderNotifications(
    createNotification({ id: 'first' }),
    createNotification({ id: 'second' }),
    createNotification({ id: 'third', createdAt: getTimestampDaysAgo(1) }),
  );

  const headings = await screen.findAllByRole('heading', { name: /^(Today|Yesterday)$/ });

  expect(headings.map(({ props }) => props.children)).toEqual(['Today', 'Yesterday']);
});

it.each([
  ['Approved and completed', { kind: 'flow_completed' }],
  ['Daniel Reyes approved your leave', { kind: 'leave_decided', outcome: 'approved' }],
  ['Daniel Reyes declined your leave', { kind: 'leave_decided', outcome: 'declined' }],
  ['3 requests have waited more than two working days', { kind: 'inbox_digest', itemCount: 3 }],
])('describes a notification as "%s"', async (expectedText, overrides) => {
  await renderNotifications(createNotification(overrides));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['flow', { name: 'FlowDetail', params: { flowId: 'record-1' } }],
  ['leave', { name: 'LeaveDetail', params: { requestId: 'record-1' } }],
  ['inbox', { name: 'Tabs', params: { screen: 'Inbox' } }],
])('opens the linked %s', async (refType, expectedRoute) => {
  const notification = createNotification({ refType, refId: 'record-1', isRead: true });
  const { getCurrentRoute } = await renderNotifications(notification);

  await pressControl('button', /Daniel Reyes asked for your approval/);

  expect(getCurrentRoute()).toMatchObject(expectedRoute);
});

it.each([
  [/^Unread, Expense claim #1042/, ['notification-1']],
  ['Mark all read', null],
])('marks as read after a press on %s', async (label, expectedIds) => {
  const { api } = await renderNotifications(createNotification());

  await pressControl('button', label);

  await waitFor(() => expect(api.getRequests('GET /notifications')).toHaveLength(2));
  expect(api.getRequests('POST /notifications/read')[0].body).toEqual({ ids: expectedIds });
});

it.each(['GET /notifications', 'GET /notifications/unread-count'])(
  'repeats %s on a pull to refresh',
  async (route) => {
    const { api } = await renderNotifications(createNotification());

    await pullToRefresh();

    expect(api.getRequests(route)).toHaveLength(2);
  },
);
