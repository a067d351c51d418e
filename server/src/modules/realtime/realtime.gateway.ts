import type { EventEmitter } from 'node:events';
import { Logger } from '@nestjs/common';
import { type OnGatewayInit, WebSocketGateway, WebSocketServer } from '@nestjs/websockets';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Server, Socket } from 'socket.io';
import { Database, type Transaction } from '../../platform/database/database.js';
import { SessionsService } from '../sessions/sessions.service.js';
import type { RealtimeEvents } from './realtime-events.js';

// Clients send nothing but the handshake.
const MAX_CLIENT_MESSAGE_BYTES = 1024;

@WebSocketGateway({ serveClient: false, maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES })
export class RealtimeGateway implements OnGatewayInit<Server> {
  @WebSocketServer() private readonly server!: Server;
  private readonly logger = new Logger(RealtimeGateway.name);

  constructor(
    private readonly database: Database,
    private readonly sessions: SessionsService,
  ) {}

  afterInit(server: Server): void {
    this.reconnectClientsAfterOutage(server);
    server.adapter(createAdapter(this.database.pool, { errorHandler: (error) => this.logger.warn(error) }));
    server.use((socket, next) => {
      this.joinRooms(socket).then(
        (isJoined) => next(isJoined ? undefined : new Error('unauthenticated')),
        (error: unknown) => {
          this.logger.error(error);
          next(new Error('service_unavailable'));
        },
      );
    });
  }

  emitAfterCommit<Event extends keyof RealtimeEvents>(
    transaction: Transaction,
    accountIds: string[],
    event: Event,
    payload: RealtimeEvents[Event],
  ): void {
    transaction.runAfterCommit(() => this.emitToRooms(accountIds.map(getAccountRoom), event, payload));
  }

  emitPushMessage(sessionIds: string[], message: RealtimeEvents['push:message']): void {
    this.emitToRooms(sessionIds.map(getSessionRoom), 'push:message', message);
  }

  disconnectSession(sessionId: string): void {
    this.server.in(getSessionRoom(sessionId)).disconnectSockets(true);
  }

  disconnectAccount(accountId: string): void {
    this.server.in(getAccountRoom(accountId)).disconnectSockets(true);
  }

  /**
   * While the adapter's LISTEN connection is down, the other servers' events are lost. The adapter does not
   * report its reconnection, but it adds a 'notification' listener to the new connection. A client whose
   * transport is closed then authenticates again and refetches its data.
   */
  private reconnectClientsAfterOutage(server: Server): void {
    this.database.pool.on('connect', (connection: EventEmitter) => {
      connection.on('newListener', (eventName) => {
        if (eventName === 'notification') {
          server.sockets.sockets.forEach((socket) => socket.conn.close());
        }
      });
    });
  }

  private emitToRooms(rooms: string[], event: keyof RealtimeEvents, payload: object): void {
    // Socket.IO treats an empty room list as a broadcast to every socket.
    if (rooms.length > 0) {
      this.server.to(rooms).emit(event, payload);
    }
  }

  /** Returns false when the handshake's token belongs to no account. */
  private async joinRooms(socket: Socket): Promise<boolean> {
    const token: unknown = socket.handshake.auth.token;
    const session = typeof token === 'string' ? await this.sessions.authenticateToken(token) : undefined;
    if (!session?.account) {
      return false;
    }
    await socket.join([getAccountRoom(session.account.id), getSessionRoom(session.id)]);
    return true;
  }
}

function getAccountRoom(accountId: string): string {
  return `account:${accountId}`;
}

function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}
