import { type ReactElement, useEffect, useState } from 'react';

import { useAuth } from '../context/AuthContext';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { RouteStore } from './RouteStore';
import { SignedInApp } from './SignedInApp';

export function AuthGate(): ReactElement {
  const { authState } = useAuth();
  const [routeStore] = useState(() => new RouteStore());

  useEffect(() => {
    if (authState.status === 'signedOut' && authState.endReason === 'signedOut') {
      routeStore.clearState();
    }
  }, [authState, routeStore]);

  if (authState.status === 'signedOut') {
    return <SignInScreen endReason={authState.endReason} />;
  }
  return <SignedInApp initialProfile={authState.initialProfile} routeStore={routeStore} />;
}
