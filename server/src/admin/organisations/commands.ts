import type { Command } from 'commander';
import { ORGANISATION_MAX_LENGTHS } from '../../domain/fields.js';
import { CommandError } from '../cli/CommandError.js';
import type { CliContext } from '../cli/context.js';
import {
  createOptionalTextSchema,
  createParser,
  createRequiredTextSchema,
} from '../cli/options.js';
import { formatExamples, formatNumber, formatTable, writeLine } from '../cli/output.js';
import { runInTransaction } from '../cli/runInTransaction.js';
import {
  createOrganisation,
  listOrganisations,
  updateOrganisation,
  type NewOrganisation,
  type OrganisationUpdate,
} from './repository.js';

const parseSlug = createParser(
  createRequiredTextSchema(ORGANISATION_MAX_LENGTHS.slug).regex(
    /^[a-z0-9]+(-[a-z0-9]+)*$/,
    'Use lowercase letters, digits and hyphens, such as acme-north.',
  ),
);
const parseName = createParser(createRequiredTextSchema(ORGANISATION_MAX_LENGTHS.name));
const parseFooter = createParser(createOptionalTextSchema(ORGANISATION_MAX_LENGTHS.label_footer));

export function addOrganisationCommands(program: Command, context: CliContext): void {
  const group = program.command('org').description('manage organisations');

  addCreateCommand(group, context);
  addUpdateCommand(group, context);
  addListCommand(group, context);
}

function addCreateCommand(group: Command, context: CliContext): void {
  group
    .command('create')
    .description('create an organisation')
    .requiredOption('--slug <slug>', 'permanent identifier, used in other commands', parseSlug)
    .requiredOption('--name <name>', 'name shown in the app', parseName)
    .option('--label-footer <text>', 'line printed at the foot of labels', parseFooter)
    .addHelpText('after', formatExamples('org create --slug acme --name "Acme Ltd"'))
    .action(async (organisation: NewOrganisation) => {
      await runInTransaction(context, client => createOrganisation(client, organisation));
      writeLine(context.stdout, `Created organisation ${organisation.slug}.`);
    });
}

function addUpdateCommand(group: Command, context: CliContext): void {
  group
    .command('update')
    .description("change an organisation's name or label footer")
    .requiredOption('--slug <slug>', 'slug of the organisation')
    .option('--name <name>', 'new name', parseName)
    .option('--label-footer <text>', 'new label footer; "" removes it', parseFooter)
    .addHelpText('after', formatExamples('org update --slug acme --label-footer "Acme property"'))
    .action(async (update: OrganisationUpdate) => {
      if (update.name === undefined && update.labelFooter === undefined) {
        throw new CommandError('Nothing to update. Pass --name or --label-footer.');
      }

      await runInTransaction(context, client => updateOrganisation(client, update));
      writeLine(context.stdout, `Updated organisation ${update.slug}.`);
    });
}

function addListCommand(group: Command, context: CliContext): void {
  group
    .command('list')
    .description('list all organisations')
    .addHelpText('after', formatExamples('org list'))
    .action(async () => {
      const organisations = await runInTransaction(context, listOrganisations);
      if (organisations.length === 0) {
        writeLine(context.stdout, 'No organisations yet. Add one with "org create".');
        return;
      }

      const headers = ['Slug', 'Name', 'Label footer', 'Accounts', 'Assets'];
      const rows = organisations.map(organisation => [
        organisation.slug,
        organisation.name,
        organisation.labelFooter,
        formatNumber(organisation.userCount),
        formatNumber(organisation.assetCount),
      ]);
      writeLine(context.stdout, formatTable(headers, rows));
    });
}
