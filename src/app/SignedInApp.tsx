import type { NavigationState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';

import { LastViewedAssetProvider } from '../context/LastViewedAssetContext';
import { queryKeys } from '../hooks/queries/queryKeys';
import { RootStack } from '../navigation/RootStack';
import type { Profile } from '../types/api';
import { createQueryClient } from './createQueryClient';
import type { RouteStore } from './RouteStore';

interface Props {
  /** Known after a sign-in, but not when the session is restored from storage. */
  initialProfile: Profile | undefined;
  routeStore: RouteStore;
}

/** Owns all of one session's server data, which is therefore discarded when it unmounts. */
export function SignedInApp({ initialProfile, routeStore }: Props): ReactElement {
  const [queryClient] = useState(() => createQueryClient(initialProfile));

  useEffect(() => () => queryClient.clear(), [queryClient]);

  function saveRoute(state: NavigationState | undefined): void {
    const profile = queryClient.getQueryData<Profile>(queryKeys.profile);
    if (profile && state) {
      routeStore.saveState(profile.userId, state);
    }
  }

  return (
    <QueryClientProvider client={queryClient}>
      <LastViewedAssetProvider>
        <RootStack
          initialState={initialProfile && routeStore.getState(initialProfile.userId)}
          onStateChange={saveRoute}
        />
      </LastViewedAssetProvider>
    </QueryClientProvider>
  );
}
