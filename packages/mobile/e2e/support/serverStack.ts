// Runs the real server with its own database, router and inbox.

import { spawn } from 'child_process';
import { once } from 'events';
import { join } from 'path';
import { createInterface } from 'readline';

interface ServerStack {
  apiUrl: string;
  stopStack(): Promise<void>;
}

const SERVER_DIRECTORY = join(__dirname, '../../../server');

export async function startServerStack(
  previewPort: number
): Promise<ServerStack> {
  const stackProcess = spawn(
    join(SERVER_DIRECTORY, '.venv/bin/python'),
    ['-m', 'dev.e2e_stack', String(previewPort)],
    { cwd: SERVER_DIRECTORY, stdio: ['pipe', 'pipe', 'inherit'] }
  );
  const exit = once(stackProcess, 'exit');

  async function stopStack(): Promise<void> {
    stackProcess.stdin.end();
    await exit;
  }

  for await (const line of createInterface(stackProcess.stdout)) {
    return { apiUrl: JSON.parse(line).apiUrl, stopStack };
  }
  const [exitCode] = await exit;
  throw new Error(
    `dev.e2e_stack exited with code ${exitCode} before it printed apiUrl`
  );
}
