import type { Command } from 'commander';
import { lightFormat } from 'date-fns/lightFormat';
import { hashPassword } from '../../features/auth/passwords.js';
import { CommandError } from '../cli/CommandError.js';
import type { CliContext } from '../cli/context.js';
import { createOrgOption } from '../cli/options.js';
import { formatExamples, formatTable, writeLine } from '../cli/output.js';
import { runInTransaction } from '../cli/runInTransaction.js';
import { getOrgId } from '../organisations/repository.js';
import { addAccessCommands } from './accessCommands.js';
import { formatGeneratedPassword, generatePassword, readPassword } from './newPassword.js';
import {
  createEmailOption,
  createPasswordStdinOption,
  createRoleOption,
  parseDepartment,
  parseName,
} from './options.js';
import {
  createUser,
  getUser,
  listUsers,
  updateUser,
  type NewUser,
  type UserUpdate,
} from './repository.js';

interface CreateOptions extends NewUser {
  org: string;
  passwordStdin?: boolean;
}

interface UpdateOptions extends UserUpdate {
  email: string;
}

export function addUserCommands(program: Command, context: CliContext): void {
  const group = program.command('user').description('manage accounts');

  addCreateCommand(group, context);
  addUpdateCommand(group, context);
  addListCommand(group, context);
  addAccessCommands(group, context);
}

function addCreateCommand(group: Command, context: CliContext): void {
  group
    .command('create')
    .description('create an account')
    .addOption(createOrgOption())
    .addOption(createEmailOption())
    .requiredOption('--name <name>', 'name shown in the profile', parseName)
    .addOption(createRoleOption().default('staff'))
    .option('--department <name>', 'department shown in the profile', parseDepartment)
    .addOption(createPasswordStdinOption())
    .addHelpText(
      'after',
      formatExamples(
        'user create --org acme --email ada@acme.example --name "Ada Lovelace" --department IT',
        'user create --org acme --email ada@acme.example --name Ada --password-stdin < secret.txt',
      ),
    )
    .action(async ({ org, passwordStdin, ...user }: CreateOptions) => {
      const password = passwordStdin ? await readPassword(context.stdin) : generatePassword();
      const passwordHash = await hashPassword(password);

      await runInTransaction(context, async client => {
        await createUser(client, await getOrgId(client, org), user, passwordHash);
      });

      writeLine(context.stdout, `Created account ${user.email}.`);
      if (!passwordStdin) {
        writeLine(context.stdout, formatGeneratedPassword(password));
      }
    });
}

function addUpdateCommand(group: Command, context: CliContext): void {
  group
    .command('update')
    .description("change an account's name, role or department")
    .addOption(createEmailOption())
    .option('--name <name>', 'new name', parseName)
    .addOption(createRoleOption())
    .option('--department <name>', 'new department; "" removes it', parseDepartment)
    .addHelpText('after', formatExamples('user update --email ada@acme.example --department Sales'))
    .action(async ({ email, ...update }: UpdateOptions) => {
      if (Object.keys(update).length === 0) {
        throw new CommandError('Nothing to update. Pass --name, --role or --department.');
      }

      await runInTransaction(context, async client => {
        const user = await getUser(client, email);
        await updateUser(client, user.id, update);
      });
      writeLine(context.stdout, `Updated account ${email}.`);
    });
}

function addListCommand(group: Command, context: CliContext): void {
  group
    .command('list')
    .description("list an organisation's accounts")
    .addOption(createOrgOption())
    .addHelpText('after', formatExamples('user list --org acme'))
    .action(async ({ org }: { org: string }) => {
      const users = await runInTransaction(context, async client =>
        listUsers(client, await getOrgId(client, org)),
      );
      if (users.length === 0) {
        writeLine(context.stdout, `No accounts in ${org} yet. Add one with "user create".`);
        return;
      }

      const headers = ['Email', 'Name', 'Role', 'Department', 'State', 'Last sign-in'];
      const rows = users.map(user => [
        user.email,
        user.name,
        user.role,
        user.department,
        user.active ? 'active' : 'disabled',
        user.lastSignInAt ? lightFormat(user.lastSignInAt, 'yyyy-MM-dd HH:mm') : 'never',
      ]);
      writeLine(context.stdout, formatTable(headers, rows));
    });
}
