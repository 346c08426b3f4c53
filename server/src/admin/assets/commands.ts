import { createWriteStream } from 'node:fs';
import path from 'node:path';
import type { Command } from 'commander';
import type { CliContext } from '../cli/context.js';
import { createOrgOption } from '../cli/options.js';
import { formatCount, formatExamples, writeLine } from '../cli/output.js';
import { runInTransaction } from '../cli/runInTransaction.js';
import { addImportCommand } from '../import/command.js';
import { getOrgId } from '../organisations/repository.js';
import { deleteAsset } from './deleteAsset.js';
import { exportAssets } from './exportAssets.js';

export function addAssetCommands(program: Command, context: CliContext): void {
  const group = program.command('asset').description('import, export and delete assets');

  addImportCommand(group, context);
  addExportCommand(group, context);
  addDeleteCommand(group, context);
}

function addExportCommand(group: Command, context: CliContext): void {
  group
    .command('export')
    .description("write an organisation's assets as CSV")
    .addOption(createOrgOption())
    .option('--output <file>', 'write to this file instead of stdout')
    .addHelpText('after', formatExamples('asset export --org acme --output assets.csv'))
    .action(async ({ org, output }: { org: string; output?: string }) => {
      await runInTransaction(context, async client => {
        const orgId = await getOrgId(client, org);
        if (output === undefined) {
          await exportAssets(client, orgId, context.stdout);
          return;
        }

        const outputPath = path.resolve(context.workingDirectory, output);
        const assetCount = await exportAssets(client, orgId, createWriteStream(outputPath));
        writeLine(context.stdout, `Exported ${formatCount(assetCount, 'asset')} to ${output}.`);
      });
    });
}

function addDeleteCommand(group: Command, context: CliContext): void {
  group
    .command('delete')
    .description('delete one asset')
    .addOption(createOrgOption())
    .requiredOption('--code <code>', 'code of the asset')
    .addHelpText('after', formatExamples('asset delete --org acme --code IT-00042'))
    .action(async ({ org, code }: { org: string; code: string }) => {
      await runInTransaction(context, async client => {
        await deleteAsset(client, await getOrgId(client, org), code);
      });
      writeLine(context.stdout, `Deleted asset ${code}.`);
    });
}
