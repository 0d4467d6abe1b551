import { RELEASE_REASONS, type ReleaseReason } from '@rural-cargo/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import type { BookingView } from '../../offline/views';
import { Banner, Button, ListRow, Sheet, Stack, Text, type IconName } from '../ui';

const ICONS: Record<ReleaseReason, IconName> = {
  no_show: 'pin-off',
  breakdown: 'wrench',
  load_differs: 'scale',
  other: 'help',
};

interface Props {
  booking: BookingView;
  /** Beside other buttons on a load's card. */
  small?: boolean;
}

export function ReleaseButton({ booking, small }: Props): ReactElement | null {
  const { t } = useTranslation();
  const release = useAction('releaseBooking');
  const [open, setOpen] = useState(false);
  const [reason, setReason] = useState<ReleaseReason | null>(null);
  if (booking.expectedStatus !== 'confirmed') return null;

  const submit = (): void => {
    setOpen(false);
    if (reason) void release.run({ bookingId: booking.id, reason });
  };
  return (
    <>
      <Button
        grow={small}
        compact={small}
        variant={small ? 'secondary' : 'danger'}
        icon="cancel"
        label={t(small ? 'driver.runSheet.release' : 'driver.job.release')}
        disabled={release.busy}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('driver.job.releaseWhy')}
        onClose={() => setOpen(false)}
        footer={
          <Stack>
            {reason === 'breakdown' && (
              <Banner tone="warning" message={t(`driver.job.afterBreakdown.${booking.hireType}`)} />
            )}
            <Button
              variant="danger"
              icon="cancel"
              label={t('driver.job.release')}
              disabled={!reason}
              onPress={submit}
            />
          </Stack>
        }
      >
        <Text color="secondary">
          {t('driver.job.releaseDetail', { name: booking.customer.name })}
        </Text>
        <Stack gap="sm" role="radiogroup" aria-label={t('driver.job.releaseWhy')}>
          {RELEASE_REASONS.map((option) => (
            <ListRow
              key={option}
              icon={ICONS[option]}
              title={t(`common.endReason.${option}`)}
              selected={option === reason}
              onPress={() => setReason(option)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
