import type { ReactElement } from 'react';
import { useActiveRole } from '../hooks/useActiveRole';
import { FirstSignInScreen } from '../screens/sign-in/FirstSignInScreen';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import { useSession } from '../store/session.store';
import { RoleNavigator } from './RoleNavigator';

function SignedIn(): ReactElement {
  const role = useActiveRole();
  return role ? <RoleNavigator role={role} /> : <FirstSignInScreen />;
}

export function AppNavigator(): ReactElement {
  return useSession((state) => state.session !== null) ? <SignedIn /> : <SignInScreen />;
}
