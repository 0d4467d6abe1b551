import { useNavigation } from '@react-navigation/native';
import { nextStage } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import type { BookingView } from '../../offline/views';
import { askToSharePosition, freshPoint, usePosition } from '../../store/position.store';
import { useLoadText } from '../booking/useLoadText';
import { Button, confirm } from '../ui';
import type { ButtonProps } from '../ui/Button';

export const STAGE_ICONS = {
  picked_up: 'package-up',
  in_transit: 'truck-fast',
  arrived: 'flag',
  delivered: 'package-check',
} as const;

interface Props extends Pick<ButtonProps, 'variant'> {
  booking: BookingView;
}

export function StageButton({ booking, variant }: Props): ReactElement | null {
  const { t } = useTranslation();
  const loadText = useLoadText();
  const navigation = useNavigation();
  const advance = useAction('advanceStage');
  const stage = nextStage(booking.expectedStatus);
  if (!stage || stage === 'confirmed') return null;

  // A pickup ends the customer's right to cancel, and on a run sheet the wrong card is one slip away.
  const isLoaded = (): Promise<boolean> =>
    confirm({
      icon: STAGE_ICONS.picked_up,
      title: t('driver.job.pickupSure', { name: booking.customer.name }),
      message: t('driver.job.pickupDetail', {
        load: loadText(booking),
      }),
      confirmLabel: t('driver.job.pickupYes'),
    });

  const press = async (): Promise<void> => {
    const bookingId = booking.id;
    if (stage === 'delivered') return navigation.navigate('CompleteDelivery', { bookingId });
    if (stage === 'picked_up' && !(await isLoaded())) return;
    const point = freshPoint();
    await advance.run({ bookingId, stage, ...point });
    if (!point && usePosition.getState().permission === 'unasked') await askToSharePosition();
  };
  return (
    <Button
      variant={variant}
      icon={STAGE_ICONS[stage]}
      label={t(`driver.job.advance.${stage}`)}
      loading={advance.busy}
      onPress={() => void press()}
    />
  );
}
