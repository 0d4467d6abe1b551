import type { Context } from '../platform/context';
import { AUDIT_AREAS, auditChecks, type AuditArea } from './audit.sql';

interface Finding {
  area: AuditArea;
  finding: string;
}

/** Recounts from the records whatever the server keeps as a counter or promises to send. */
export async function audit(ctx: Pick<Context, 'db' | 'clock'>): Promise<Finding[]> {
  const checks = auditChecks(ctx.clock.now());
  const findings: Finding[] = [];
  for (const area of AUDIT_AREAS) {
    for (const check of checks[area]) {
      for (const { finding } of (await check.execute(ctx.db)).rows)
        findings.push({ area, finding });
    }
  }
  return findings;
}
