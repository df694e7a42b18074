// Keeps one socket open: heartbeat, and reconnection with backoff and jitter.
import { createEmitter } from '../../helpers/emitter';
import type { ClientEvent, ServerEvent } from '../api/generatedApi';
import type { Socket, SocketFactory, Unsubscribe } from '../device/types';

type DisconnectReason = 'lost' | 'unauthenticated';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
export const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

function computeReconnectDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(
    MAX_RECONNECT_DELAY_MS,
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount
  );
  return (ceilingMs * (1 + Math.random())) / 2;
}

export class RealtimeClient {
  private readonly events = createEmitter<ServerEvent>();
  private readonly disconnections = createEmitter<DisconnectReason>();
  private token: string | null = null;
  private socket: Socket | null = null;
  private isReady = false;
  private failureCount = 0;
  /** The next heartbeat, response deadline or reconnection. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly url: string,
    private readonly socketFactory: SocketFactory
  ) {}

  connect(token: string): void {
    this.disconnect();
    this.token = token;
    this.openSocket(token);
  }

  disconnect(): void {
    this.token = null;
    this.failureCount = 0;
    this.closeSocket();
  }

  /** Pings an open socket, or skips the backoff of a closed one. */
  verifyConnection(): void {
    if (this.isReady) {
      this.sendPing();
    } else if (this.token !== null && this.socket === null) {
      this.failureCount = 0;
      this.openSocket(this.token);
    }
  }

  /** Returns false, and queues nothing, while the socket is not ready. */
  sendEvent(event: ClientEvent): boolean {
    if (this.isReady) {
      this.socket?.sendFrame(JSON.stringify(event));
    }
    return this.isReady;
  }

  watchEvents(listener: (event: ServerEvent) => void): Unsubscribe {
    return this.events.subscribe(listener);
  }

  watchDisconnections(
    listener: (reason: DisconnectReason) => void
  ): Unsubscribe {
    return this.disconnections.subscribe(listener);
  }

  private openSocket(token: string): void {
    const socket = this.socketFactory(this.url, token, {
      onFrame: frame => {
        if (this.socket === socket) {
          this.handleEvent(JSON.parse(frame));
        }
      },
      onClose: code => {
        if (this.socket === socket) {
          this.handleClose(code);
        }
      },
    });
    this.socket = socket;
    this.setTimer(() => this.handleClose(), RESPONSE_TIMEOUT_MS);
  }

  private closeSocket(): void {
    const { socket } = this;
    clearTimeout(this.timer);
    this.socket = null;
    this.isReady = false;
    socket?.close();
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === 'ready' || event.type === 'pong') {
      this.isReady = true;
      this.failureCount = 0;
      this.setTimer(() => this.sendPing(), HEARTBEAT_INTERVAL_MS);
    }
    this.events.emit(event);
  }

  private handleClose(code?: number): void {
    const { token } = this;
    if (code === UNAUTHENTICATED_CLOSE_CODE || token === null) {
      this.disconnect();
      this.disconnections.emit('unauthenticated');
      return;
    }
    this.closeSocket();
    this.setTimer(
      () => this.openSocket(token),
      computeReconnectDelayMs(this.failureCount)
    );
    this.failureCount += 1;
    this.disconnections.emit('lost');
  }

  private sendPing(): void {
    this.setTimer(() => this.handleClose(), RESPONSE_TIMEOUT_MS);
    this.sendEvent({ type: 'ping' });
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
