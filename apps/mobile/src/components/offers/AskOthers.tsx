import type { VehicleType } from '@rural-cargo/shared';
import type { FixedRequest } from '@rural-cargo/shared/wire';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeRequest } from '../../hooks/useChangeRequest';
import { useRequestAction } from '../../hooks/useRequestAction';
import { useOthersPreview } from '../../hooks/useRequestPreview';
import { useFormat } from '../../i18n/useFormat';
import type { BookingView } from '../../offline/views';
import { Button, Card, Skeleton, Stack, Text, toast } from '../ui';
import { liveOffers } from './offer-status';
import { mayBroadcast, needsOthers, typesAsked } from './request-state';
import { typeChoice } from './type-choice';
import { TypesToAsk } from './TypesToAsk';

interface Props {
  booking: BookingView;
  request: FixedRequest;
  now: number;
}

/** Who else could take the load of an open request, and the ways to ask them. */
export function AskOthers({ booking, request, now }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const broadcast = useRequestAction('broadcastRequest', booking);
  const change = useChangeRequest(booking);
  const [picked, setPicked] = useState<VehicleType[] | null>(null);
  const shown = needsOthers(booking, request, now) && booking.pending.length === 0;
  const { data: preview, loading } = useOthersPreview(shown ? booking : null);
  if (!shown) return null;
  if (loading) return <Skeleton cards={1} />;

  const choice = typeChoice(typesAsked(request), preview, picked);
  const { own, others, added } = choice;
  const nobody = own.length + others.length === 0;
  const canSend = !nobody && mayBroadcast(booking, request, now);
  const canChoose = preview?.types.some(({ presetRange }) => presetRange);
  const mainLook = liveOffers(booking, now).length > 0 ? 'secondary' : 'primary';

  const advice = (): string => {
    if (nobody) return t('customer.others.noneNext');
    if (!canSend) return t('customer.others.tooSoon', { time: format.time(request.askAgainAt) });
    if (!preview) return t('customer.request.unknownReach');
    if (own.length === 0) return t('customer.others.otherTypes');
    return t(others.length > 0 ? 'customer.others.addTypes' : 'customer.others.sameType');
  };
  const send = async (): Promise<void> => {
    const more = added.length > 0 && { vehicleTypes: added };
    if (await broadcast.run({ bookingId: booking.id, ...more }))
      toast.success(t('customer.offers.asked'));
  };

  return (
    <Card testID="ask-others">
      <Stack gap="none" role="status">
        <Text variant="label">{t(nobody ? 'customer.others.none' : 'customer.others.title')}</Text>
        <Text variant="caption" color="secondary">
          {advice()}
        </Text>
      </Stack>
      {!nobody && (canSend || preview) && (
        <TypesToAsk choice={choice} preview={preview} onPick={canSend ? setPicked : undefined} />
      )}
      {canSend && (
        <Button
          variant={mainLook}
          icon="broadcast"
          label={t(request.direct ? 'customer.direct.sendToAll' : 'customer.offers.askAgain')}
          disabled={own.length + added.length === 0}
          loading={broadcast.busy}
          onPress={() => void send()}
        />
      )}
      {canChoose && (
        <Button
          variant="tinted"
          icon="people"
          label={t(request.direct ? 'customer.others.choose' : 'customer.request.chooseMyself')}
          onPress={change.chooseDriver}
        />
      )}
      <Button
        variant={canSend ? 'secondary' : mainLook}
        icon="edit"
        label={t('customer.others.change')}
        onPress={change.edit}
      />
    </Card>
  );
}
