import { isLive } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BookingView } from '../../offline/views';
import { contactName } from '../booking/contact-name';
import { DriverLine } from '../fleet/DriverLine';
import { VehicleHeading } from '../fleet/VehicleHeading';
import { Card, Divider, Fact, Section } from '../ui';

/** For an owner who does not drive: which of his vehicles has the job, and who is at its wheel. */
export function CrewCard({ booking }: { booking: BookingView }): ReactElement | null {
  const { t } = useTranslation();
  const { driver, vehicle, expectedStatus } = booking;
  if (!driver || !vehicle) return null;
  const name = contactName(driver, t);
  return (
    <Section title={t('driver.job.crew')}>
      <Card testID="crew">
        <VehicleHeading vehicle={vehicle} />
        <Divider />
        <DriverLine driver={driver} name={name} isMe={false} />
        {isLive(expectedStatus) && <Fact icon="driver" text={t('driver.job.watching', { name })} />}
      </Card>
    </Section>
  );
}
