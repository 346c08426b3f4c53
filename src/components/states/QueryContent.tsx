import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { contentColumn, spacing } from '../../theme/metrics';
import { ErrorNotice } from './ErrorNotice';
import { ErrorState } from './ErrorState';
import { OfflineDimmer } from './OfflineDimmer';
import { Skeleton } from './Skeleton';
import { StateMessage } from './StateMessage';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface Props<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or the offline, error or loading state while it has none. */
export function QueryContent<Data>({ query, skeleton, children }: Props<Data>): ReactElement {
  const isOnline = useIsOnline();
  const hasFailed = isOnline && query.error !== null && !query.isFetching;
  const retryQuery = (): void => void query.refetch();

  if (query.data !== undefined) {
    return (
      <OfflineDimmer>
        {hasFailed && (
          <View style={styles.notice}>
            <ErrorNotice
              error={query.error}
              detail="This may be out of date."
              onRetry={retryQuery}
            />
          </View>
        )}
        {children(query.data)}
      </OfflineDimmer>
    );
  }

  if (!isOnline) {
    return (
      <StateMessage
        icon="wifi-off"
        title="You are offline"
        description="Connect to Wi-Fi or mobile data, and this loads by itself."
      />
    );
  }

  if (hasFailed) {
    return <ErrorState error={query.error} onRetry={retryQuery} />;
  }

  return <Skeleton style={styles.skeleton}>{skeleton}</Skeleton>;
}

const styles = StyleSheet.create({
  notice: { ...contentColumn, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  skeleton: { ...contentColumn, flex: 1, gap: spacing.md, padding: spacing.lg, overflow: 'hidden' },
});
