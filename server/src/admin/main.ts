import { runCli } from './runCli.js';

process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  // A reader such as `head` closes the pipe once it has read enough.
  if (error.code === 'EPIPE') {
    process.exit(0);
  }
});

process.exitCode = await runCli(process.argv.slice(2), {
  env: process.env,
  // npm runs scripts in the package's directory, and records the user's own in INIT_CWD.
  workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  stdin: process.stdin,
  stdout: process.stdout,
  stderr: process.stderr,
});
