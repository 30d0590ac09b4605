import {
  spawn,
  type ChildProcess,
  type ChildProcessWithoutNullStreams,
} from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { userInfo } from 'node:os';
import { Client } from 'pg';
import waitOn from 'wait-on';
import { SERVER_EXECUTABLE } from './buildArtifacts';

const ADMIN_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? 'postgres://localhost:5432/postgres';

async function runQuery(databaseUrl: string, sql: string): Promise<object[]> {
  const url = new URL(databaseUrl);
  // pg defaults to $USER, which containers leave unset; pgx uses the process's user.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  const client = new Client(url.href);
  await client.connect();
  const { rows } = await client.query(sql).finally(() => client.end());
  return rows;
}

/** The Go server's dev entry point, which creates its own database and administrator. */
export class TestServer {
  readonly url: string;
  readonly jwtSecret = randomBytes(32).toString('hex');
  databaseUrl: string;
  log = '';
  private process?: ChildProcess;

  constructor(
    port: number,
    readonly mediaDirectory: string,
    private readonly databaseName = `hasp_e2e_${randomBytes(6).toString('hex')}`,
  ) {
    this.url = `http://127.0.0.1:${port}`;
    const databaseUrl = new URL(ADMIN_DATABASE_URL);
    databaseUrl.pathname = databaseName;
    this.databaseUrl = databaseUrl.href;
  }

  /** Returns another server on the same database and media, not yet started. */
  createReplica(port: number): TestServer {
    return new TestServer(port, this.mediaDirectory, this.databaseName);
  }

  async start(): Promise<void> {
    const { host } = new URL(this.url);
    const serverProcess = this.spawnProcess();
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
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.process) {
      this.process.kill(signal);
      await once(this.process, 'close');
    }
  }

  queryDatabase(sql: string): Promise<object[]> {
    return runQuery(this.databaseUrl, sql);
  }

  async createDatabase(): Promise<void> {
    await runQuery(ADMIN_DATABASE_URL, `CREATE DATABASE ${this.databaseName}`);
  }

  async dropDatabase(): Promise<void> {
    await runQuery(
      ADMIN_DATABASE_URL,
      `DROP DATABASE ${this.databaseName} WITH (FORCE)`,
    );
  }

  protected spawnProcess(): ChildProcessWithoutNullStreams {
    return spawn(SERVER_EXECUTABLE, {
      env: {
        ...process.env,
        DATABASE_URL: this.databaseUrl,
        REDIS_URL: process.env.TEST_REDIS_URL,
        JWT_SECRET: this.jwtSecret,
        LISTEN_ADDRESS: new URL(this.url).host,
        MEDIA_DIRECTORY: this.mediaDirectory,
      },
    });
  }
}
