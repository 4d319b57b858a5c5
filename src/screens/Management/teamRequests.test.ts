import { createFlowSummary, createLeaveSummary } from '@/testing/listFactories';

import { mergeTeamRequests } from './teamRequests';

const flows = [
  createFlowSummary({ id: 'flow-20', updatedAt: '2027-03-20T09:00:00Z' }),
  createFlowSummary({ id: 'flow-10', updatedAt: '2027-03-10T09:00:00Z' }),
];
const leaveRequests = [
  createLeaveSummary({ id: 'leave-15', start: '2027-03-15' }),
  createLeaveSummary({ id: 'leave-5', start: '2027-03-05' }),
];

function listMergedIds(lists) {
  return mergeTeamRequests(lists).requests.map((request) => request.id);
}

it('interleaves complete lists, latest first', () => {
  const lists = [flows, leaveRequests].map((data) => ({ data, hasNextPage: false }));

  expect(listMergedIds(lists)).toEqual(['flow-20', 'leave-15', 'flow-10', 'leave-5']);
});

it("holds back requests that the other list's next page could precede", () => {
  const lists = [flows, leaveRequests].map((data) => ({ data, hasNextPage: true }));

  expect(listMergedIds(lists)).toEqual(['flow-20', 'leave-15', 'flow-10']);
});

it('pages the list whose loaded part ends latest', () => {
  const lists = [leaveRequests, flows].map((data) => ({ data, hasNextPage: true }));

  expect(mergeTeamRequests(lists).limitingList.data).toBe(flows);
});
