import { Command } from 'commander';
import { audit } from '../audit/audit.service';
import { OperatorError } from '../platform/errors';
import { withContext } from './with-context';

export const auditCommand = new Command('audit')
  .description('Check kg, offers, allowances, invoices and messages; exits with 1 on a finding')
  .action(() =>
    withContext(async (ctx) => {
      const findings = await audit(ctx);
      for (const { area, finding } of findings) console.log(`${area}: ${finding}`);
      if (findings.length > 0) throw new OperatorError(`Findings: ${findings.length}.`);
      console.log('The audit is clean.');
    }),
  );
