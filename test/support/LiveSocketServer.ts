import {once} from 'node:events';
import {createServer} from 'node:http';

import {Server} from 'socket.io';

/** A Socket.IO server on a free loopback port. It records what runners send. */
export class LiveSocketServer {
  readonly accessTokens: string[] = [];
  readonly positions: {sessionId: string; lat: number; lng: number; t: number}[] = [];
  isRefusingConnections = false;
  private readonly httpServer = createServer();
  private readonly server = new Server(this.httpServer, {serveClient: false});

  /** Returns the URL. */
  async startServer() {
    this.server.use((socket, next) => {
      this.accessTokens.push(socket.handshake.auth.accessToken);
      next(this.isRefusingConnections ? new Error('service_unavailable') : undefined);
    });
    this.server.on('connection', socket =>
      socket.on('live:position', (position, acknowledge) => {
        this.positions.push(position);
        acknowledge('stored');
      }),
    );
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${this.httpServer.address().port}`;
  }

  emitDenied() {
    this.server.emit('live:denied');
  }

  dropConnections() {
    this.server.of('/').sockets.forEach(socket => socket.conn.close());
  }

  stopServer() {
    return this.server.close();
  }
}
