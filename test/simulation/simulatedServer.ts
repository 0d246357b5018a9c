import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const ENTRY_PATH = fileURLToPath(new URL('serverEntry.ts', import.meta.url));

export interface ServerControl {
  /** What the server's clock reads, in milliseconds since the Unix epoch. */
  time: number;
  /** The server sends itself SIGKILL after this many more SQL statements. */
  queriesUntilKill?: number;
}

/** A server in an operating-system process of its own. */
export class SimulatedServer {
  url = '';
  private readonly child: ChildProcess;
  private readonly exit = new AbortController();

  private constructor(databaseUrl: string) {
    this.child = fork(ENTRY_PATH, {
      execArgv: ['--import', 'tsx'],
      env: { ...process.env, DATABASE_URL: databaseUrl },
    });
    this.child.once('exit', (code, signal) => this.exit.abort(`server exited with ${signal ?? code}`));
  }

  static async start(databaseUrl: string): Promise<SimulatedServer> {
    const server = new SimulatedServer(databaseUrl);
    server.url = await server.receiveMessage();
    return server;
  }

  async applyControl(control: ServerControl): Promise<void> {
    this.exit.signal.throwIfAborted();
    this.child.send(control);
    await this.receiveMessage();
  }

  async kill(): Promise<void> {
    if (this.exit.signal.aborted) return;
    this.child.kill('SIGKILL');
    await once(this.child, 'exit');
  }

  private async receiveMessage(): Promise<string> {
    const [message] = await once(this.child, 'message', { signal: this.exit.signal });
    return message;
  }
}
