import type { ServerEvent } from './events';

export const HEARTBEAT_INTERVAL_MS = 20_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
export const MAX_RECONNECT_DELAY_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

type ServerMessage = ServerEvent | { type: 'ready'; msSinceLastEvent: number } | { type: 'pong' };

interface SocketOptions {
  url: string;
  /** When the screens sent their first requests. The responses reflect every earlier event. */
  firstRequestAt: number;
  getToken(): string | undefined;
  onEvent(event: ServerEvent): void;
  /** Called when events may have been missed, so that everything on screen must be refetched. */
  onResync(): void;
  onDisconnect(isUnauthorized: boolean): void;
}

/** Returns an exponential delay with jitter, so that clients do not reconnect in step. */
export function getReconnectDelay(failureCount: number): number {
  const maxDelay = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (maxDelay * (1 + Math.random())) / 2;
}

/** A WebSocket that authenticates, detects a dead connection and reconnects until it is closed. */
export class EventSocket {
  private webSocket: WebSocket | null = null;
  private heartbeatTimer?: ReturnType<typeof setInterval>;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isAwaitingMessage = false;

  constructor(private readonly options: SocketOptions) {}

  /** Connects now, unless a connection exists. A pending backoff delay is skipped. */
  connect(): void {
    if (this.webSocket) {
      return;
    }
    clearTimeout(this.reconnectTimer);
    const webSocket = new WebSocket(this.options.url);
    webSocket.onopen = () => this.send({ token: this.options.getToken() });
    webSocket.onmessage = ({ data }) => this.handleMessage(JSON.parse(data));
    webSocket.onclose = ({ code }) => this.handleDisconnect(code === UNAUTHORIZED_CLOSE_CODE);
    this.webSocket = webSocket;
    this.isAwaitingMessage = true;
    this.heartbeatTimer = setInterval(() => this.checkHeartbeat(), HEARTBEAT_INTERVAL_MS);
  }

  close(): void {
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.reconnectTimer);
    if (this.webSocket) {
      Object.assign(this.webSocket, { onopen: null, onmessage: null, onclose: null }).close();
      this.webSocket = null;
    }
  }

  private send(message: object): void {
    this.webSocket?.send(JSON.stringify(message));
  }

  private checkHeartbeat(): void {
    if (this.isAwaitingMessage) {
      this.handleDisconnect(false);
    } else {
      this.isAwaitingMessage = true;
      this.send({ type: 'ping' });
    }
  }

  private handleMessage(message: ServerMessage): void {
    this.isAwaitingMessage = false;
    switch (message.type) {
      case 'pong':
        break;
      case 'ready':
        if (
          this.failureCount > 0 ||
          Date.now() - message.msSinceLastEvent >= this.options.firstRequestAt
        ) {
          this.options.onResync();
        }
        this.failureCount = 0;
        break;
      default:
        this.options.onEvent(message);
    }
  }

  private handleDisconnect(isUnauthorized: boolean): void {
    this.close();
    this.reconnectTimer = setTimeout(() => this.connect(), getReconnectDelay(this.failureCount));
    this.failureCount += 1;
    this.options.onDisconnect(isUnauthorized);
  }
}
