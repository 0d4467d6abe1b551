import { idParams, invoiceSchema, pageOf } from '@rural-cargo/shared/wire';
import { bookingOfInvoice, invoicesOf } from '../billing/billing.service';
import { invoicePdf } from '../billing/invoice-pdf.service';
import { found } from '../platform/errors';
import type { Feature } from '../platform/feature';
import { getBooking, requireParty } from './bookings.service';

export const invoicesFeature: Feature = {
  routes(api, ctx) {
    api.get(
      '/bookings/:id/invoices',
      {
        schema: {
          summary: "A booking's proforma and invoice",
          params: idParams,
          response: { 200: pageOf(invoiceSchema) },
        },
      },
      async ({ userId, params }) => {
        const { id } = requireParty(await getBooking(ctx, params.id), userId);
        return { items: (await invoicesOf(ctx, [id])).get(id) ?? [], nextCursor: null };
      },
    );

    api.get(
      '/invoices/:id/pdf',
      {
        compress: false,
        schema: { summary: 'An invoice as a PDF', params: idParams, produces: ['application/pdf'] },
      },
      async ({ userId, params }, reply) => {
        requireParty(await getBooking(ctx, found(await bookingOfInvoice(ctx, params.id))), userId);
        const { fileName, bytes } = await invoicePdf(ctx, params.id);
        return reply
          .type('application/pdf')
          .header('content-disposition', `attachment; filename="${fileName}"`)
          .send(bytes);
      },
    );
  },
};
