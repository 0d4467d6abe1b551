import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useUser } from '../../hooks/useUser';
import type { DriverView } from '../../offline/views';
import { Banner } from '../ui';
import { InvitationCard } from './InvitationCard';

/** Invitations to drive, or what keeps this driver from having a vehicle on the road. */
export function VehicleNotices({ profile }: { profile: DriverView }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone, roles } = useUser();
  const updateMe = useAction('updateMe');
  const { invitations, vehicles, pending } = profile;

  if (invitations.length > 0) {
    return (
      <>
        {invitations.map((invitation) => (
          <InvitationCard key={invitation.vehicle.id} {...invitation} />
        ))}
      </>
    );
  }
  if (vehicles.some(({ active }) => active)) return null;
  if (pending.some(({ type }) => type === 'answerInvitation')) return null;
  if (vehicles.length > 0) {
    return <Banner tone="warning" icon="truck-off" message={t('driver.home.offRoad')} />;
  }

  const addVehicle = (): void => {
    // Without the owner's role he could not find the vehicle again to edit it or publish a trip.
    if (!roles.includes('owner')) void updateMe.run({ addRoles: ['owner'] });
    navigation.navigate('VehicleForm');
  };
  return (
    <Banner
      icon="truck"
      title={t('driver.home.noVehicle')}
      message={t('driver.home.noVehicleNext', {
        phone: formatPhone(phone).replace(/ /g, '\u00a0'),
      })}
      action={{ label: t('driver.home.addVehicle'), icon: 'truck-add', onPress: addVehicle }}
    />
  );
}
