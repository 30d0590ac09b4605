import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { userInfo } from 'node:os';
import { Client } from 'pg';
import waitOn from 'wait-on';
import { SERVER_EXECUTABLE } from './buildArtifacts';

const ADMIN_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? 'postgres://localhost:5432/postgres';

/** The Go server's dev entry point, which creates its own database and administrator. */
export class TestServer {
  readonly url: string;
  readonly jwtSecret = randomBytes(32).toString('hex');
  log = '';
  private process?: ChildProcess;

  constructor(
    port: number,
    private readonly mediaDirectory: string,
    private readonly databaseName = `hasp_e2e_${randomBytes(6).toString('hex')}`,
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  /** Returns another server on the same database and media, not yet started. */
  createReplica(port: number): TestServer {
    return new TestServer(port, this.mediaDirectory, this.databaseName);
  }

  async start(): Promise<void> {
    const { host } = new URL(this.url);
    const databaseUrl = new URL(ADMIN_DATABASE_URL);
    databaseUrl.pathname = this.databaseName;

    const serverProcess = spawn(SERVER_EXECUTABLE, {
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl.href,
        REDIS_URL: process.env.TEST_REDIS_URL,
        JWT_SECRET: this.jwtSecret,
        LISTEN_ADDRESS: host,
        MEDIA_DIRECTORY: this.mediaDirectory,
      },
    });
    this.process = serverProcess;
    serverProcess.stdout.on('data', chunk => (this.log += chunk));
    serverProcess.stderr.on('data', chunk => (this.log += chunk));
    serverProcess.on('close', () => (this.process = undefined));

    await Promise.race([
      waitOn({
        resources: [`tcp:${host}`],
        interval: 25,
        window: 0,
        timeout: 60_000,
      }),
      once(serverProcess, 'close').then(([exitCode]) => {
        throw new Error(`server exited with code ${exitCode}: ${this.log}`);
      }),
    ]);
  }

  /** Keeps the database and the port, so `start` can follow. */
  async stop(): Promise<void> {
    if (this.process) {
      this.process.kill();
      await once(this.process, 'close');
    }
  }

  async dropDatabase(): Promise<void> {
    const adminUrl = new URL(ADMIN_DATABASE_URL);
    // pg defaults to $USER, which containers leave unset; pgx uses the process's user.
    adminUrl.username ||= process.env.PGUSER ?? userInfo().username;
    const client = new Client(adminUrl.href);
    await client.connect();
    await client.query(`DROP DATABASE ${this.databaseName} WITH (FORCE)`);
    await client.end();
  }
}
