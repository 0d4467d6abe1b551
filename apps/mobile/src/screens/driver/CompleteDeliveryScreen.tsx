import { useIsFocused } from '@react-navigation/native';
import { toPaise, toRupees } from '@rural-cargo/shared';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { BookingHero } from '../../components/booking/BookingHero';
import { contactName } from '../../components/booking/contact-name';
import { DraftForm, NumberField, rupeesRule, SubmitButton } from '../../components/form';
import { confirm, LoadingScreen, Screen, toast } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useBooking } from '../../hooks/useBooking';
import type { FormDraft } from '../../hooks/useDraft';
import { useUser } from '../../hooks/useUser';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import { freshPoint } from '../../store/position.store';

const schema = object({ amount: rupeesRule() });

export function CompleteDeliveryScreen({
  navigation,
  route,
}: ScreenProps<'CompleteDelivery'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { bookingId } = route.params;
  const query = useBooking(bookingId);
  const advance = useAction('advanceStage');
  const title = t('driver.job.advance.delivered');
  const booking = query.data;
  const userId = useUser().id;
  const lost = booking
    ? booking.driverId !== userId || booking.status === 'cancelled'
    : query.error?.code === 'not_found';
  const focused = useIsFocused();
  // The job's own screen says what became of it.
  useEffect(() => {
    if (lost && focused) navigation.popTo('DriverJob', { bookingId });
  }, [lost, focused, bookingId, navigation]);
  if (!booking) {
    return <LoadingScreen title={title} query={query} />;
  }

  const isMeant = async (amount: number): Promise<boolean> => {
    const paise = toPaise(amount) - toPaise(booking.fareEstimate);
    if (paise === 0) return true;
    return confirm({
      icon: 'rupee',
      title: t('driver.delivery.changed', { amount: format.rupees(amount) }),
      message: t(paise > 0 ? 'driver.delivery.more' : 'driver.delivery.less', {
        difference: format.rupees(toRupees(Math.abs(paise))),
        agreed: format.rupees(booking.fareEstimate),
      }),
      confirmLabel: t('driver.delivery.changedYes'),
    });
  };

  const complete = async ({ amount }: { amount: number }, draft: FormDraft): Promise<void> => {
    if (!(await isMeant(amount))) return;
    const change = { stage: 'delivered', finalAmount: amount, ...freshPoint() } as const;
    const outcome = await advance.run({ bookingId, ...change }, { draft });
    if ('error' in outcome) throw outcome.error;
    if (outcome.status === 'applied') {
      const billed = format.rupees(outcome.result.finalAmount ?? amount);
      toast.success(t('driver.delivery.done', { amount: billed }));
    }
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <DraftForm
      name={`delivery:${bookingId}`}
      initialValues={{ amount: String(booking.fareEstimate) }}
      schema={schema}
      onSubmit={complete}
    >
      <Screen
        title={title}
        subtitle={contactName(booking.customer, t)}
        footer={<SubmitButton icon="package-check" label={title} />}
      >
        <NumberField
          selectTextOnFocus
          name="amount"
          prefix="₹"
          label={t('driver.delivery.amount')}
          hint={t('driver.delivery.hint')}
        />
        <BookingHero booking={booking} />
      </Screen>
    </DraftForm>
  );
}
