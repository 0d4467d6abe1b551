import { createContext, useContext } from 'react';
import type { UserData } from '../offline/user-data';

export const UserDataContext = createContext<UserData | null>(null);

export function useUserData(): UserData {
  const userData = useContext(UserDataContext);
  if (!userData) throw new Error('This screen needs a signed-in person.');
  return userData;
}
