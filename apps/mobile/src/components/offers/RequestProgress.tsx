import type { DirectRequest, FixedRequest } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { BookingView } from '../../offline/views';
import { CallButton } from '../booking/CallButton';
import { CancelButton } from '../booking/CancelButton';
import { contactName } from '../booking/contact-name';
import { Banner, Card, DetailRow, EmptyState, Fact } from '../ui';
import { Countdown } from './Countdown';
import { DriverSummary } from './DriverSummary';
import { liveOffers } from './offer-status';
import {
  DIRECT_LOOKS,
  directStateAt,
  isLeftHanging,
  needsOthers,
  type DirectState,
} from './request-state';

interface Props {
  booking: BookingView;
  request: FixedRequest;
  now: number;
}

interface DirectProps {
  booking: BookingView;
  direct: DirectRequest;
  state: DirectState;
}

function DirectAnswer({ booking, direct, state }: DirectProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { driver, vehicle, amount, answerBy } = direct;
  const name = contactName(driver, t);
  const answer = t(`customer.direct.${state}`, { name });
  if (state === 'declined') return <Banner {...DIRECT_LOOKS[state]} message={answer} />;

  const hanging = isLeftHanging(state);
  const canStillAccept = t('customer.direct.canStillAccept', {
    name,
    amount: format.rupees(amount),
  });
  return (
    <Card testID="direct-request">
      <Banner
        {...DIRECT_LOOKS[state]}
        title={hanging ? answer : undefined}
        message={hanging ? canStillAccept : answer}
      />
      {state === 'waiting' && (
        <>
          <DriverSummary driver={driver} vehicle={vehicle} amount={amount} />
          <Countdown until={answerBy} />
        </>
      )}
      {state === 'countered' && (
        <DetailRow label={t('booking.amount.asked')} value={format.rupees(amount)} />
      )}
      <CallButton contact={driver} />
      {hanging && <CancelButton booking={booking} />}
    </Card>
  );
}

/** How an open request stands with the drivers who have it. */
export function RequestProgress({ booking, request, now }: Props): ReactElement {
  const { t } = useTranslation();
  const { direct, asked, declined } = request;
  const state = directStateAt(booking, now);
  if (direct && state) return <DirectAnswer booking={booking} direct={direct} state={state} />;

  const tally = t('customer.offers.tally', { asked, declined });
  if (liveOffers(booking, now).length > 0) return <Fact icon="broadcast" text={tally} />;

  const allDeclined = asked > 0 && declined >= asked;
  const words = {
    title: t(allDeclined ? 'customer.offers.allDeclined' : 'customer.offers.waiting'),
    message: asked > 0 ? tally : t('customer.offers.nobodyAsked'),
  };
  // The smaller form leaves the next step in view.
  const Notice = needsOthers(booking, request, now) ? Banner : EmptyState;
  return <Notice icon="broadcast" tone="warning" {...words} />;
}
