import { createContext, useContext } from 'react';
import type { AppServices } from '../services/device';
import type { Session, SessionState } from '../services/session/session';
import type { UserServices } from '../services/session/userServices';

interface DataContextValue extends SessionState {
  services: AppServices;
  session: Session;
}

export const DataContext = createContext<DataContextValue | null>(null);

export function useDataContext(): DataContextValue {
  const value = useContext(DataContext);
  if (!value) throw new Error('Data hooks require a <DataProvider> ancestor');
  return value;
}

/** For the hooks in this directory. Screens use those hooks instead. */
export function useUserServices(): UserServices {
  const { user, status } = useDataContext();
  if (!user) {
    throw new Error(`Hook requires session status "signedIn", got "${status}"`);
  }
  return user;
}
