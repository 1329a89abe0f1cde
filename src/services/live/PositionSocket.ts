import {io, type Socket} from 'socket.io-client';

import type {Coordinate} from '../../domain/geo';
import type {AccessTokenSource} from '../api/apiClient';

const MAX_RECONNECT_DELAY_MS = 15_000;

interface LivePosition extends Coordinate {
  t: number;
}

interface Dependencies {
  url: string;
  tokens: AccessTokenSource;
  onConnectionChange(isConnected: boolean): void;
  onDenied(): void;
}

/** Buffers the latest position until the server acknowledges it, and reconnects with backoff. */
export class PositionSocket {
  private readonly socket: Socket;
  private sessionId: string | null = null;
  private bufferedPosition: LivePosition | null = null;
  private readonly onConnectionChange: Dependencies['onConnectionChange'];

  constructor({url, tokens, onConnectionChange, onDenied}: Dependencies) {
    this.onConnectionChange = onConnectionChange;
    this.socket = io(url, {
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
      // Called for each connection, since a run outlasts an access token.
      auth: async sendAuth => {
        const accessToken = await tokens.refreshAccessToken().catch(tokens.getAccessToken);
        sendAuth({accessToken});
      },
    });
    this.socket.on('connect', () => {
      onConnectionChange(true);
      this.flushBuffer();
    });
    this.socket.on('disconnect', () => onConnectionChange(false));
    this.socket.on('live:denied', onDenied);
  }

  /** Socket.IO does not retry a connection that the server refused, so call this regularly. */
  openConnection(sessionId: string): void {
    this.sessionId = sessionId;
    if (!this.socket.active) {
      this.socket.connect();
    }
  }

  closeConnection(): void {
    this.socket.disconnect();
  }

  postPosition(position: LivePosition): void {
    // The previous position was never stored, so viewers are not up to date.
    if (this.bufferedPosition) {
      this.onConnectionChange(false);
    }
    this.bufferedPosition = position;
    this.flushBuffer();
  }

  private flushBuffer(): void {
    const position = this.bufferedPosition;
    if (position && this.socket.connected) {
      this.socket.emit(
        'live:position',
        {sessionId: this.sessionId, ...position},
        (result: string) => {
          if (result === 'stored' && this.bufferedPosition === position) {
            this.bufferedPosition = null;
            this.onConnectionChange(true);
          }
        },
      );
    }
  }
}
