import type { Booking, Invoice } from '@rural-cargo/shared/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../i18n/error-message';
import { useFormat } from '../../i18n/useFormat';
import { openInvoice } from '../../services/invoice.service';
import { Button, Card, DetailRow, Divider, Section, Text, toast } from '../ui';

function PdfButton({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const [loading, setLoading] = useState(false);
  const open = (): void => {
    setLoading(true);
    openInvoice(invoice)
      .catch((failure: unknown) => toast.error(errorMessage(failure)))
      .finally(() => setLoading(false));
  };
  return (
    <Button
      variant={invoice.kind === 'final' ? 'tinted' : 'secondary'}
      icon="download"
      label={t(`booking.bill.${invoice.kind}`)}
      loading={loading}
      onPress={open}
    />
  );
}

export function Bill({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const final = booking.invoices.find(({ kind }) => kind === 'final');
  const proforma = booking.invoices.findLast(({ kind }) => kind === 'proforma');
  const bill = final ?? proforma;
  if (!bill || booking.status === 'cancelled') return null;

  return (
    <Section
      title={t('booking.bill.title')}
      right={
        <Text variant="caption" color="secondary">
          {bill.number}
        </Text>
      }
    >
      <Card testID="bill">
        {bill.lines.map(({ kind, amount }) => (
          <DetailRow
            key={kind}
            label={t(`booking.bill.${kind}`, { weight: format.kg(booking.weightKg) })}
            value={format.rupees(amount)}
          />
        ))}
        <Divider />
        <DetailRow
          strong
          color="price"
          label={t('booking.bill.total')}
          value={format.rupees(bill.total)}
        />
        {bill.tax > 0 && (
          <DetailRow label={t('booking.bill.tax')} value={format.rupees(bill.tax)} />
        )}
        <Text variant="caption" color="secondary">
          {t('booking.bill.payment')}
        </Text>
        {final && <PdfButton invoice={final} />}
        {proforma && <PdfButton invoice={proforma} />}
      </Card>
    </Section>
  );
}
