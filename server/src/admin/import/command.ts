import path from 'node:path';
import type { Command } from 'commander';
import type { CliContext } from '../cli/context.js';
import { formatExamples, writeLine } from '../cli/output.js';
import { runInTransaction } from '../cli/runInTransaction.js';
import { importAssets } from './importAssets.js';
import { createImportOptions, type ImportOptions } from './options.js';
import { formatReport } from './report.js';

export function addImportCommand(group: Command, context: CliContext): void {
  const command = group
    .command('import')
    .description('create and update assets from a spreadsheet, all or nothing')
    .argument('<file>', 'CSV or .xlsx file')
    .addHelpText(
      'after',
      formatExamples(
        'asset import assets.xlsx --org acme --dry-run',
        'asset import assets.csv --org acme --map "Sticker=code" --status-map "Sold=retired"',
        'asset import old.csv --org acme --barcode-template "https://old.example/hardware/{ID}"',
      ),
    )
    .action(async (file: string, options: ImportOptions) => {
      const filePath = path.resolve(context.workingDirectory, file);
      const logProgress = (message: string): void => {
        writeLine(context.stderr, message);
      };

      const report = await runInTransaction(context, client =>
        importAssets(client, filePath, options, logProgress),
      );
      writeLine(context.stdout, formatReport(report, options));
    });

  for (const option of createImportOptions()) {
    command.addOption(option);
  }
}
