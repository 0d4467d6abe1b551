import { useEffect, useRef, type ReactElement } from 'react';
import { useDriverProfile } from '../../hooks/useDriverProfile';
import { useOnScreen } from '../../hooks/useOnScreen';
import { useUser } from '../../hooks/useUser';
import { setRole } from '../../store/settings.store';
import { InvitationCard } from '../driver/InvitationCard';
import { PendingNotice } from '../offline/PendingNotice';

/** Invitations to drive, on the homes of the other roles. An accepted one leads to the driver's. */
export function HomeInvitations(): ReactElement {
  const profile = useDriverProfile().data;
  const isDriver = useUser().roles.includes('driver');
  const onScreen = useOnScreen();
  const invitedTo = useRef(new Set<string>());

  useEffect(() => {
    profile?.invitations.forEach(({ vehicle }) => invitedTo.current.add(vehicle.id));
    const accepted = profile?.vehicles.some(({ id }) => invitedTo.current.has(id));
    if (accepted && isDriver && onScreen) setRole('driver');
  }, [profile, isDriver, onScreen]);

  return (
    <>
      <PendingNotice kind="driver" />
      {profile?.invitations.map((invitation) => (
        <InvitationCard key={invitation.vehicle.id} {...invitation} />
      ))}
    </>
  );
}
