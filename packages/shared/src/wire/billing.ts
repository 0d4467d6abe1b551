import { z } from 'zod';
import { instant } from './common';

const invoiceLineSchema = z.object({
  kind: z.enum(['freight', 'adjustment']).describe('An adjustment is final minus agreed amount'),
  amount: z.number().describe('Tax included'),
});

export const invoiceSchema = z.object({
  id: z.string(),
  bookingId: z.string(),
  kind: z.enum(['proforma', 'final']),
  number: z.string(),
  lines: z.array(invoiceLineSchema),
  subtotal: z.number(),
  tax: z.number(),
  total: z.number(),
  pdfUrl: z.string().describe("A path on the API. It needs the caller's token"),
  issuedAt: instant,
});
export type Invoice = z.infer<typeof invoiceSchema>;
