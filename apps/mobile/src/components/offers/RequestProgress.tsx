import type { DirectRequest, FixedRequest } from '@rural-cargo/shared/wire';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import type { BookingView } from '../../offline/views';
import { CallButton } from '../booking/CallButton';
import { contactName } from '../booking/contact-name';
import { Banner, Button, Card, EmptyState, Fact, toast } from '../ui';
import { Countdown } from './Countdown';
import { DriverSummary } from './DriverSummary';
import { offerStatusAt } from './offer-status';

const DIRECT_LOOKS = {
  waiting: { tone: 'warning', icon: 'timer' },
  countered: { tone: 'info', icon: 'quote' },
  declined: { tone: 'error', icon: 'cancel' },
  unanswered: { tone: 'warning', icon: 'clock' },
} as const;

interface DirectProps {
  direct: DirectRequest;
  state: keyof typeof DIRECT_LOOKS;
  children: ReactNode;
}

function DirectAnswer({ direct, state, children }: DirectProps): ReactElement {
  const { t } = useTranslation();
  const { driver, vehicle, amount, answerBy } = direct;
  return (
    <Card testID="direct-request">
      <Banner
        {...DIRECT_LOOKS[state]}
        message={t(`customer.direct.${state}`, { name: contactName(driver, t) })}
      />
      {children}
      <DriverSummary
        driver={driver}
        vehicle={vehicle}
        amount={amount}
        closed={state !== 'waiting'}
      />
      {state === 'waiting' && <Countdown until={answerBy} />}
      <CallButton contact={driver} />
    </Card>
  );
}

interface Props {
  booking: BookingView;
  request: FixedRequest;
  now: number;
}

/** How an open request stands with the drivers, and the way to ask more of them. */
export function RequestProgress({ booking, request, now }: Props): ReactElement | null {
  const { t } = useTranslation();
  const broadcast = useAction('broadcastRequest');
  const { direct, asked, declined } = request;
  const hasLiveOffer = booking.offers.some((offer) => offerStatusAt(offer, now) === 'pending');
  const answered = !!direct && (hasLiveOffer || direct.state === 'declined');
  const mayAsk = answered || now >= Date.parse(request.askAgainAt);

  const ask = async (): Promise<void> => {
    const { status } = await broadcast.run({ bookingId: booking.id });
    if (status === 'applied') toast.success(t('customer.offers.asked'));
  };
  const askButton = mayAsk && booking.pending.length === 0 && (
    <Button
      variant={hasLiveOffer ? 'secondary' : 'primary'}
      icon="broadcast"
      label={t(direct ? 'customer.direct.sendToAll' : 'customer.offers.askAgain')}
      loading={broadcast.busy}
      onPress={() => void ask()}
    />
  );

  if (direct) {
    if (direct.state === 'accepted') return null;
    const silence = now < Date.parse(direct.answerBy) ? 'waiting' : 'unanswered';
    const state = hasLiveOffer ? 'countered' : direct.state === 'declined' ? 'declined' : silence;
    return (
      <DirectAnswer direct={direct} state={state}>
        {askButton}
      </DirectAnswer>
    );
  }

  const tally = t('customer.offers.tally', { asked, declined });
  if (hasLiveOffer) return <Fact icon="broadcast" text={tally} />;
  return (
    <EmptyState
      icon="broadcast"
      tone="warning"
      title={t('customer.offers.waiting')}
      message={asked > 0 ? tally : t('customer.offers.nobodyAsked')}
    >
      {askButton}
    </EmptyState>
  );
}
