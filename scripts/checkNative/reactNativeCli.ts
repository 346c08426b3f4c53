import { spawnSync } from 'node:child_process';

/** Runs a command of the React Native CLI and returns its standard output. */
export function runReactNativeCli(args: string[]): string {
  const { error, status, stdout, stderr } = spawnSync('react-native', args, { encoding: 'utf8' });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new Error(`"react-native ${args.join(' ')}" exited with ${status}:\n${stdout}${stderr}`);
  }
  return stdout;
}
