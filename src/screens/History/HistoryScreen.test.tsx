import { screen, waitFor } from '@testing-library/react-native';

import { createPage } from '@/testing/fakeApi';
import { pressControl, typeSearchText } from '@/testing/interactions';
import { createFlowSummary, createFormSummary } from '@/testing/listFactories';
import { DANIEL } from '@/testing/people';
import { renderScreen } from '@/testing/renderScreen';

import { HistoryScreen } from './HistoryScreen';

async function renderHistory({ flows = [], user = {} } = {}) {
  const forms = [createFormSummary({ id: 'form-retired', name: 'Petty cash', isActive: false })];
  const { api } = await renderScreen(HistoryScreen, {
    routes: { 'GET /flows': createPage(flows), 'GET /forms': forms },
    user,
  });
  return { getLastParams: () => api.getRequests('GET /flows').at(-1).params };
}

it('says whose flow it was and how it ended', async () => {
  await renderHistory({
    flows: [createFlowSummary({ status: 'rejected', currentStep: null, initiator: DANIEL })],
  });

  expect(
    await screen.findByRole('button', { name: /Daniel Reyes · 5 Mar 2020, Rejected$/ }),
  ).toBeOnTheScreen();
});

it('filters by a retired form', async () => {
  const { getLastParams } = await renderHistory();

  await pressControl('button', 'Filter by form: All forms');
  await pressControl('radio', 'Petty cash');

  await waitFor(() =>
    expect(getLastParams()).toMatchObject({ scope: 'history', formId: 'form-retired' }),
  );
});

it('filters by the days chosen in the calendar', async () => {
  jest.setSystemTime(new Date('2027-03-20T12:00:00Z'));
  const { getLastParams } = await renderHistory();
  await pressControl('button', 'Filter by date: Any date');

  await pressControl('button', /Monday 1 March/);
  await pressControl('button', /Friday 5 March/);
  await pressControl('button', 'Show results');

  await waitFor(() =>
    expect(getLastParams()).toMatchObject({ startDate: '2027-03-01', endDate: '2027-03-05' }),
  );
});

it("ends a preset on today's date in the organization's time zone", async () => {
  jest.setSystemTime(new Date('2027-06-13T20:00:00Z'));
  const organization = { name: 'Kauri', timeZone: 'Pacific/Auckland', weekendDays: [6, 7] };
  const { getLastParams } = await renderHistory({ user: { organization } });
  await pressControl('button', 'Filter by date: Any date');

  await pressControl('button', 'Last 7 days');

  await waitFor(() =>
    expect(getLastParams()).toMatchObject({ startDate: '2027-06-08', endDate: '2027-06-14' }),
  );
});

it('searches on the server', async () => {
  const { getLastParams } = await renderHistory();

  await typeSearchText('#1042');

  await waitFor(() => expect(getLastParams().searchText).toBe('#1042'));
});
