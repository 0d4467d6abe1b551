import { useEffect, type ReactElement } from 'react';
import { useActiveRole } from '../hooks/useActiveRole';
import { forgetErasedPeople } from '../offline/erased-people';
import { FirstSignInScreen } from '../screens/sign-in/FirstSignInScreen';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import { useSession } from '../store/session.store';
import { RoleNavigator } from './RoleNavigator';

function SignedIn(): ReactElement {
  const role = useActiveRole();
  return role ? <RoleNavigator role={role} /> : <FirstSignInScreen />;
}

export function AppNavigator(): ReactElement {
  const token = useSession(({ session }) => session?.token);
  useEffect(forgetErasedPeople, [token]);
  return token ? <SignedIn /> : <SignInScreen />;
}
