import type { ChildProcess } from 'node:child_process';

/** Terminates `child` when this process ends, including by Ctrl-C or SIGTERM. */
export function stopOnExit(child: ChildProcess): void {
  process.on('exit', () => child.kill('SIGINT'));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
}
