// Runs a panel command and keeps its result or its error as a status line.

import { useState } from 'react';

interface CommandRunner {
  status: string;
  runCommand(command: () => Promise<string>): void;
}

export function useCommand(): CommandRunner {
  const [status, setStatus] = useState('');

  return {
    status,
    runCommand(command) {
      command().then(setStatus, (error: Error) => setStatus(error.message));
    },
  };
}
