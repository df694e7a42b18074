// A socket server that replays scripted events and records the client's. Its
// connections are in memory, so that tests stay deterministic under fake timers.

import type {
  ClientEvent,
  ServerEvent,
} from '../../src/services/api/generatedApi';
import type {
  SocketFactory,
  SocketHandlers,
} from '../../src/services/device/types';
import { ABNORMAL_CLOSE_CODE } from '../fakes/FakeConnectivity';

type ClientEventType = ClientEvent['type'];
type ClientEventOfType<Type> = Extract<ClientEvent, { type: Type }>;
type Reply<Event> = (event: Event) => ServerEvent[];

const NORMAL_CLOSE_CODE = 1000;

export class FakeSocketServer {
  /** Replayed to each new connection, after `ready`. */
  initialEvents: ServerEvent[] = [];
  /** While set, each handshake closes with this code. */
  handshakeCloseCode: number | null = null;
  /** The server's clock minus the phone's. */
  clockOffsetMs = 0;
  readonly handshakes: { url: string; token: string; timeMs: number }[] = [];
  readonly receivedEvents: ClientEvent[] = [];
  private readonly connections = new Set<SocketHandlers>();
  private readonly replies = new Map<ClientEventType, Reply<ClientEvent>>([
    ['ping', () => [{ type: 'pong', serverTime: this.getServerTime() }]],
  ]);

  get connectionCount(): number {
    return this.connections.size;
  }

  readonly openSocket: SocketFactory = (url, token, handlers) => {
    const connection = { ...handlers };
    this.handshakes.push({ url, token, timeMs: Date.now() });
    this.connections.add(connection);
    Promise.resolve().then(() => this.completeHandshake(connection));
    return {
      sendFrame: frame => this.receiveEvent(connection, JSON.parse(frame)),
      close: () => {
        if (this.connections.delete(connection)) {
          Promise.resolve(NORMAL_CLOSE_CODE).then(connection.onClose);
        }
      },
    };
  };

  sendEvents(...events: ServerEvent[]): void {
    [...this.connections].forEach(connection =>
      this.deliverEvents(connection, events)
    );
  }

  /** Answers each client event of `type` with the events that `reply` returns. */
  scriptReply<Type extends ClientEventType>(
    type: Type,
    reply: Reply<ClientEventOfType<Type>>
  ): void {
    this.replies.set(type, reply as Reply<ClientEvent>);
  }

  listReceivedEvents<Type extends ClientEventType>(
    type: Type
  ): ClientEventOfType<Type>[] {
    return this.receivedEvents.filter(
      (event): event is ClientEventOfType<Type> => event.type === type
    );
  }

  closeConnections(code = ABNORMAL_CLOSE_CODE): void {
    const connections = [...this.connections];
    this.connections.clear();
    connections.forEach(connection => connection.onClose(code));
  }

  private completeHandshake(connection: SocketHandlers): void {
    if (this.handshakeCloseCode === null) {
      this.deliverEvents(connection, [
        { type: 'ready', serverTime: this.getServerTime() },
        ...this.initialEvents,
      ]);
    } else if (this.connections.delete(connection)) {
      connection.onClose(this.handshakeCloseCode);
    }
  }

  private receiveEvent(connection: SocketHandlers, event: ClientEvent): void {
    if (this.connections.has(connection)) {
      this.receivedEvents.push(event);
      const replyEvents = this.replies.get(event.type)?.(event) ?? [];
      Promise.resolve().then(() => this.deliverEvents(connection, replyEvents));
    }
  }

  private deliverEvents(
    connection: SocketHandlers,
    events: ServerEvent[]
  ): void {
    for (const event of events) {
      if (this.connections.has(connection)) {
        connection.onFrame(JSON.stringify(event));
      }
    }
  }

  private getServerTime(): string {
    return new Date(Date.now() + this.clockOffsetMs).toISOString();
  }
}
