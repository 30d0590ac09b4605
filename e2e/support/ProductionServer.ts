import {
  execFileSync,
  spawn,
  type ChildProcessWithoutNullStreams,
} from 'node:child_process';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PRODUCTION_EXECUTABLE } from './buildArtifacts';
import type { Credentials } from './device';
import { TestServer } from './TestServer';

/** A copy of the `hasp` binary, alone in a temporary directory, with only the required settings. */
export class ProductionServer extends TestServer {
  private constructor(
    port: number,
    private readonly directory: string,
  ) {
    super(port, path.join(directory, 'media'));
  }

  /** Returns a server with an empty database, not yet started. */
  static async install(port: number): Promise<ProductionServer> {
    const directory = await mkdtemp(path.join(tmpdir(), 'hasp-'));
    await copyFile(PRODUCTION_EXECUTABLE, path.join(directory, 'hasp'));
    const server = new ProductionServer(port, directory);
    await server.createDatabase();
    return server;
  }

  async uninstall(): Promise<void> {
    await this.stop();
    await this.dropDatabase();
    await rm(this.directory, { recursive: true });
  }

  createAdministrator({ email, password }: Credentials): void {
    execFileSync(
      './hasp',
      ['create-admin', '--email', email, '--name', 'Ana Silva'],
      { ...this.getProcessOptions(), input: `${password}\n`, stdio: 'pipe' },
    );
  }

  protected override spawnProcess(): ChildProcessWithoutNullStreams {
    return spawn('./hasp', ['serve'], this.getProcessOptions());
  }

  private getProcessOptions(): { cwd: string; env: NodeJS.ProcessEnv } {
    return {
      cwd: this.directory,
      env: {
        DATABASE_URL: this.databaseUrl,
        JWT_SECRET: this.jwtSecret,
        LISTEN_ADDRESS: new URL(this.url).host,
      },
    };
  }
}
