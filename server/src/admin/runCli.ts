import { Command, CommanderError } from 'commander';
import pg from 'pg';
import { ConfigurationError } from '../ConfigurationError.js';
import { addAssetCommands } from './assets/commands.js';
import { CommandError } from './cli/CommandError.js';
import type { CliContext } from './cli/context.js';
import { formatExamples, writeLine } from './cli/output.js';
import { addOrganisationCommands } from './organisations/commands.js';
import { addUserCommands } from './users/commands.js';

/** Runs one command and returns its exit code. */
export async function runCli(args: string[], context: CliContext): Promise<number> {
  try {
    await createProgram(context).parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    // Commander has already printed its help or its usage error.
    if (error instanceof CommanderError) {
      return error.exitCode;
    }
    if (!isOperationalError(error)) {
      throw error;
    }
    writeLine(context.stderr, `error: ${error.message}`);
    return 1;
  }
}

function createProgram(context: CliContext): Command {
  const program = new Command('admin')
    .description('Manage the organisations, accounts and assets in the database at DATABASE_URL.')
    .exitOverride()
    .configureOutput({
      writeOut: text => context.stdout.write(text),
      writeErr: text => context.stderr.write(text),
    })
    .addHelpText(
      'after',
      formatExamples(
        'org create --slug acme --name "Acme Ltd"',
        'user create --org acme --email ada@acme.example --name "Ada Lovelace"',
        'asset import assets.xlsx --org acme',
      ),
    );

  addOrganisationCommands(program, context);
  addUserCommands(program, context);
  addAssetCommands(program, context);
  return program;
}

/** Tells a mistake or a fault in the environment from a bug, which keeps its stack trace. */
function isOperationalError(error: unknown): error is Error {
  const isSystemError = error instanceof Error && 'syscall' in error;
  return (
    isSystemError ||
    error instanceof CommandError ||
    error instanceof ConfigurationError ||
    error instanceof pg.DatabaseError
  );
}
