import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';

import type { Session, SessionEndReason } from '../services/auth/Session';
import { startSession } from '../services/auth/sessionFactory';
import type { Profile, SignInRequest } from '../types/api';
import { useDependencies } from './DependenciesContext';
import { useRequiredContext } from './useRequiredContext';

type AuthState =
  | { status: 'signedOut'; endReason?: SessionEndReason }
  | { status: 'signedIn'; session: Session; initialProfile?: Profile };

interface AuthContextValue {
  authState: AuthState;
  signIn: (serverUrl: string, credentials: SignInRequest) => Promise<void>;
}

const AuthContext = createContext<AuthContextValue | null>(null);

interface Props extends PropsWithChildren {
  restoredSession: Session | null;
}

export function AuthProvider({ restoredSession, children }: Props): ReactElement {
  const dependencies = useDependencies();
  const [authState, setAuthState] = useState<AuthState>(
    restoredSession ? { status: 'signedIn', session: restoredSession } : { status: 'signedOut' },
  );

  useEffect(() => {
    if (authState.status === 'signedOut') {
      return;
    }
    return authState.session.addEndListener(endReason => {
      setAuthState({ status: 'signedOut', endReason });
    });
  }, [authState]);

  const signIn = useCallback(
    async (serverUrl: string, credentials: SignInRequest) => {
      const { session, profile } = await startSession(dependencies, serverUrl, credentials);
      setAuthState({ status: 'signedIn', session, initialProfile: profile });
    },
    [dependencies],
  );

  const value = useMemo(() => ({ authState, signIn }), [authState, signIn]);

  return <AuthContext value={value}>{children}</AuthContext>;
}

export function useAuth(): AuthContextValue {
  return useRequiredContext(AuthContext, 'AuthProvider');
}

export function useSession(): Session {
  const { authState } = useAuth();
  if (authState.status === 'signedOut') {
    throw new Error('useSession requires status signedIn, received signedOut');
  }
  return authState.session;
}
