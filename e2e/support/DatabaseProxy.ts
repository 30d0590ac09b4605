import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards TCP to PostgreSQL, so that a test can simulate a restart without affecting other tests. */
export class DatabaseProxy {
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer(socket => this.forwardSocket(socket));
  private isAvailable = true;

  constructor(private readonly databaseUrl: string) {}

  /** Returns the URL of the database through this proxy. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(this.databaseUrl);
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return url.href;
  }

  stop(): void {
    this.startOutage();
    this.server.close();
  }

  startOutage(): void {
    this.isAvailable = false;
    this.sockets.forEach(socket => socket.destroy());
  }

  endOutage(): void {
    this.isAvailable = true;
  }

  private forwardSocket(socket: Socket): void {
    if (!this.isAvailable) {
      socket.destroy();
      return;
    }
    const { hostname, port } = new URL(this.databaseUrl);
    const upstream = connect(Number(port || 5432), hostname);
    this.sockets.add(socket);
    pipeline(socket, upstream, socket, () => this.sockets.delete(socket));
  }
}
