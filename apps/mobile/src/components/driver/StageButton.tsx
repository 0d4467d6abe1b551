import { useNavigation } from '@react-navigation/native';
import { nextStage } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../i18n/useFormat';
import type { BookingView } from '../../offline/views';
import { serverNow } from '../../store/clock.store';
import { askToSharePosition, freshPoint, usePosition } from '../../store/position.store';
import { useLoadText } from '../booking/useLoadText';
import { Button, confirm } from '../ui';
import type { ButtonProps } from '../ui/Button';
import { isForLaterDay } from './work';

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
  const format = useFormat();
  const loadText = useLoadText();
  const navigation = useNavigation();
  const advance = useAction('advanceStage');
  const stage = nextStage(booking.expectedStatus);
  if (!stage || stage === 'confirmed') return null;

  // A pickup ends the customer's right to cancel, and on a run sheet the wrong card is one slip away.
  const isLoaded = (): Promise<boolean> => {
    const { name } = booking.customer;
    const detail = t('driver.job.pickupDetail', { load: loadText(booking) });
    const confirmLabel = t('driver.job.pickupYes');
    const question = t('driver.job.pickupSure', { name });
    if (!isForLaterDay(booking, serverNow())) {
      return confirm({
        icon: STAGE_ICONS.picked_up,
        title: question,
        message: detail,
        confirmLabel,
      });
    }
    return confirm({
      icon: 'calendar',
      title: t('driver.job.early'),
      message: `${t('driver.job.earlyDetail', { when: format.dayTime(booking.pickupAt) })} ${question}\n${detail}`,
      confirmLabel,
      danger: true,
    });
  };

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
