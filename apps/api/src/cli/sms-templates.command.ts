import { Command } from 'commander';
import { dltTemplates } from '../platform/sms/dlt-templates';
import { printCsv } from './csv';

export const smsTemplatesCommand = new Command('sms-templates')
  .description('List the SMS texts to register with a carrier, as CSV')
  .addHelpText('after', '\nFill in the dlt_id column and give the file as DLT_TEMPLATES_FILE.')
  .action(() =>
    printCsv(
      ['template', 'dlt_id', 'text'],
      [dltTemplates().map(({ template, text }) => [template, '', text])],
    ),
  );
