import { FIXED_HIRE, LIMITS } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { ClosedRequest } from '../../components/driver/ClosedRequest';
import { OfferObstacle } from '../../components/driver/OfferObstacle';
import { OfferRefusal } from '../../components/driver/OfferRefusal';
import {
  isAnswerable,
  obstacleToOffer,
  offeredVehicle,
  presetAmount,
} from '../../components/driver/request-state';
import { RequestHero } from '../../components/driver/RequestHero';
import {
  DraftForm,
  NumberField,
  optionalTextRule,
  rupeesRule,
  SubmitButton,
  TextField,
} from '../../components/form';
import { Button, Fact, Screen, toast } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useBooking } from '../../hooks/useBooking';
import { useServerNow } from '../../hooks/useServerNow';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';

const schema = object({ amount: rupeesRule(), note: optionalTextRule(LIMITS.noteChars) });
const BLANK = { amount: '', note: '' };

export function SendQuoteScreen({ navigation, route }: ScreenProps<'SendQuote'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { bookingId, vehicleId } = route.params;
  const booking = useBooking(bookingId).data;
  const send = useAction('sendOffer');
  const preset = booking && presetAmount(booking, offeredVehicle(booking, vehicleId));
  const now = useServerNow();
  const closed = !!booking && !isAnswerable(booking, now);

  if (booking && (closed || obstacleToOffer(booking))) {
    const back = (): void => navigation.popTo('RequestDetail', { bookingId });
    return (
      <Screen
        title={t('driver.request.quote')}
        subtitle={booking.ref}
        footer={<Button variant="tinted" icon="back" label={t('common.goBack')} onPress={back} />}
      >
        {closed ? <ClosedRequest booking={booking} /> : <OfferObstacle booking={booking} />}
        <RequestHero booking={booking} />
      </Screen>
    );
  }
  return (
    <DraftForm
      name={`quote:${bookingId}`}
      initialValues={BLANK}
      schema={schema}
      onSubmit={async (quote, draft) => {
        const offer = { ...quote, kind: 'custom', vehicleId } as const;
        const outcome = await send.run({ bookingId, offer }, { draft });
        if (outcome.status === 'applied') toast.success(t('driver.request.offered'));
        if (!('error' in outcome) && navigation.isFocused())
          navigation.popTo('RequestDetail', { bookingId });
      }}
    >
      <Screen
        title={t('driver.request.quote')}
        subtitle={booking?.ref}
        footer={
          <>
            {send.error && <OfferRefusal failure={send.error} />}
            <SubmitButton icon="send" label={t('driver.request.quote')} />
          </>
        }
      >
        <NumberField
          name="amount"
          prefix="₹"
          label={t('driver.quote.amount')}
          hint={
            preset ? t('driver.quote.presetHint', { amount: format.rupees(preset) }) : undefined
          }
        />
        <TextField
          multiline
          name="note"
          label={t('driver.quote.note')}
          placeholder={t('driver.quote.noteExample')}
        />
        <Fact
          icon="timer"
          text={t('driver.quote.life', { duration: format.duration(FIXED_HIRE.offerLifeMs) })}
        />
        {booking && <RequestHero booking={booking} />}
      </Screen>
    </DraftForm>
  );
}
