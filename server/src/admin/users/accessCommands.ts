import type { Command } from 'commander';
import { hashPassword } from '../../features/auth/passwords.js';
import type { CliContext } from '../cli/context.js';
import { formatCount, formatExamples, writeLine } from '../cli/output.js';
import { runInTransaction } from '../cli/runInTransaction.js';
import { formatGeneratedPassword, generatePassword, readPassword } from './newPassword.js';
import { createEmailOption, createPasswordStdinOption } from './options.js';
import { deleteSessions, getUser, updateUser } from './repository.js';

/** Adds the commands that decide whether, and from which phones, an account has access. */
export function addAccessCommands(group: Command, context: CliContext): void {
  addDisableCommand(group, context);
  addEnableCommand(group, context);
  addResetPasswordCommand(group, context);
  addRevokeSessionsCommand(group, context);
}

function addDisableCommand(group: Command, context: CliContext): void {
  group
    .command('disable')
    .description('refuse an account from its next request on')
    .addOption(createEmailOption())
    .addHelpText('after', formatExamples('user disable --email ada@acme.example'))
    .action(async ({ email }: { email: string }) => {
      // The sessions stay, so that the API can tell each phone that the account is disabled.
      await runInTransaction(context, async client => {
        const user = await getUser(client, email);
        await updateUser(client, user.id, { active: false });
      });
      writeLine(context.stdout, `Disabled account ${email}.`);
    });
}

function addEnableCommand(group: Command, context: CliContext): void {
  group
    .command('enable')
    .description('let a disabled account sign in again')
    .addOption(createEmailOption())
    .addHelpText('after', formatExamples('user enable --email ada@acme.example'))
    .action(async ({ email }: { email: string }) => {
      await runInTransaction(context, async client => {
        const user = await getUser(client, email);
        if (user.active) {
          return;
        }

        // Tokens issued before the account was disabled must not become valid again.
        await deleteSessions(client, user.id);
        await updateUser(client, user.id, { active: true });
      });
      writeLine(context.stdout, `Enabled account ${email}.`);
    });
}

function addResetPasswordCommand(group: Command, context: CliContext): void {
  group
    .command('reset-password')
    .description('set a new password and sign the account out on every phone')
    .addOption(createEmailOption())
    .addOption(createPasswordStdinOption())
    .addHelpText('after', formatExamples('user reset-password --email ada@acme.example'))
    .action(async ({ email, passwordStdin }: { email: string; passwordStdin?: boolean }) => {
      const password = passwordStdin ? await readPassword(context.stdin) : generatePassword();
      const passwordHash = await hashPassword(password);

      await runInTransaction(context, async client => {
        const user = await getUser(client, email);
        await updateUser(client, user.id, { passwordHash });
        await deleteSessions(client, user.id);
      });

      writeLine(context.stdout, `Reset the password of ${email} and revoked its sessions.`);
      if (!passwordStdin) {
        writeLine(context.stdout, formatGeneratedPassword(password));
      }
    });
}

function addRevokeSessionsCommand(group: Command, context: CliContext): void {
  group
    .command('revoke-sessions')
    .description('sign an account out on every phone')
    .addOption(createEmailOption())
    .addHelpText('after', formatExamples('user revoke-sessions --email ada@acme.example'))
    .action(async ({ email }: { email: string }) => {
      const sessionCount = await runInTransaction(context, async client => {
        const user = await getUser(client, email);
        return deleteSessions(client, user.id);
      });
      writeLine(context.stdout, `Revoked ${formatCount(sessionCount, 'session')} of ${email}.`);
    });
}
