export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  /** Opens the connection and accepts its token. */
  accept({ msSinceLastEvent = 3_600_000 } = {}) {
    this.onopen?.();
    this.receive({ type: 'ready', msSinceLastEvent });
  }

  receive(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  disconnect(code = 1006) {
    this.onclose?.({ code });
  }
}

export function installFakeWebSocket() {
  FakeWebSocket.instances = [];
  globalThis.WebSocket = FakeWebSocket as unknown as typeof WebSocket;
}

export function getLatestSocket(): FakeWebSocket {
  return FakeWebSocket.instances.at(-1)!;
}
