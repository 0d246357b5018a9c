import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const LISTENING_PATTERN = /Server listening at (http:[^"]+)/;

export const NPM_START_COMMAND = ['npm', 'start', '--silent'];
/** What `npm start` runs. The child's process id is then the server's own. */
export const NODE_COMMAND = [process.execPath, '--import', 'tsx', 'server/src/main.ts'];

/** The outbound addresses are required, because the defaults name the real banks. */
export interface ServerEnvironment extends Record<string, string> {
  ECB_URL: string;
  BDI_URL: string;
  SMTP_URL: string;
}

/** Spawns the production entry on a free loopback port. */
export function spawnServer(environment: ServerEnvironment, command = NODE_COMMAND) {
  const child = spawn(command[0]!, command.slice(1), {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      npm_config_update_notifier: 'false',
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'https://waypurse.example',
      MAIL_FROM: 'hello@waypurse.example',
      LOG_LEVEL: 'info',
      ...environment,
    },
  });

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);

  async function waitForUrl(): Promise<string> {
    while (!LISTENING_PATTERN.test(output)) {
      const hasExited = await Promise.race([
        once(child.stdout, 'data').then(() => false),
        exitCode.then(() => true),
      ]);
      if (hasExited) throw new Error(`server exited before listening:\n${output}`);
    }
    return LISTENING_PATTERN.exec(output)![1]!;
  }

  /** Sends SIGTERM and resolves to the exit code. */
  function terminate(): Promise<number | null> {
    child.kill('SIGTERM');
    return exitCode;
  }

  return { pid: child.pid!, exitCode, getOutput: () => output, waitForUrl, terminate };
}
