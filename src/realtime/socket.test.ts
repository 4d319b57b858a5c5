import { FakeWebSocket, getLatestSocket, installFakeWebSocket } from '@/testing/fakeWebSocket';

import {
  EventSocket,
  getReconnectDelay,
  HEARTBEAT_INTERVAL_MS,
  MAX_RECONNECT_DELAY_MS,
} from './socket';

function connectSocket(readyMessage) {
  const options = {
    url: 'wss://countersign.test/ws',
    firstRequestAt: Date.now() - 500,
    getToken: () => 'test-token',
    onEvent: jest.fn(),
    onResync: jest.fn(),
    onDisconnect: jest.fn(),
  };
  const socket = new EventSocket(options);
  socket.connect();
  getLatestSocket().accept(readyMessage);
  return { socket, ...options };
}

beforeEach(() => {
  installFakeWebSocket();
});

it('authenticates in its first message', () => {
  connectSocket();

  expect(getLatestSocket().sentMessages).toEqual([{ token: 'test-token' }]);
});

it('delivers an event', () => {
  const { onEvent } = connectSocket();

  getLatestSocket().receive({ type: 'flow.changed', id: 'flow-1' });

  expect(onEvent.mock.calls).toEqual([[{ type: 'flow.changed', id: 'flow-1' }]]);
});

it('does not resync if the last event precedes the first requests', () => {
  expect(connectSocket({ msSinceLastEvent: 501 }).onResync).not.toHaveBeenCalled();
});

it('resyncs if an event came between the first requests and the subscription', () => {
  expect(connectSocket({ msSinceLastEvent: 499 }).onResync).toHaveBeenCalledTimes(1);
});

it('resyncs after a reconnection', () => {
  const { onResync } = connectSocket();

  getLatestSocket().disconnect();
  jest.advanceTimersByTime(1_000);
  getLatestSocket().accept();

  expect(onResync).toHaveBeenCalledTimes(1);
});

it('stays connected while the server answers each heartbeat', () => {
  const { onDisconnect } = connectSocket();

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  getLatestSocket().receive({ type: 'pong' });
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  expect(getLatestSocket().sentMessages.slice(1)).toEqual([{ type: 'ping' }, { type: 'ping' }]);
  expect(onDisconnect).not.toHaveBeenCalled();
});

it('replaces a connection that misses a heartbeat', () => {
  connectSocket();

  jest.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS + 1_000);

  expect(FakeWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('reports a refused token', () => {
  const { onDisconnect } = connectSocket();

  getLatestSocket().disconnect(4401);

  expect(onDisconnect).toHaveBeenCalledWith(true);
});

it('skips the backoff delay when it is told to connect', () => {
  const { socket } = connectSocket();
  getLatestSocket().disconnect();

  socket.connect();

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('does not reconnect once it is closed', () => {
  const { socket } = connectSocket();
  getLatestSocket().disconnect();

  socket.close();
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

it.each([
  [0, 500, 1_000],
  [3, 4_000, 8_000],
  [2_000, 15_000, 30_000],
])('waits after %i failures between %i and %i ms', (failureCount, minDelay, maxDelay) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(1);

  const delays = [getReconnectDelay(failureCount), getReconnectDelay(failureCount)];

  expect(delays).toEqual([minDelay, maxDelay]);
});
