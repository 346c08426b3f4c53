import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorNotice } from '../../components/states/ErrorNotice';
import { OfflineDimmer } from '../../components/states/OfflineDimmer';
import type { QueryState } from '../../components/states/QueryContent';
import { Notice } from '../../components/ui/Notice';
import { spacing } from '../../theme/metrics';
import type { Profile } from '../../types/api';
import { AccountDetails } from './AccountDetails';
import { AccountSkeleton } from './AccountSkeleton';
import { IdentityCard } from './IdentityCard';

interface Props {
  query: QueryState<Profile>;
}

/** Shows its states inline, so that the theme and "Sign out" are available without a profile. */
export function AccountSection({ query }: Props): ReactElement {
  const errorNotice = query.error !== null && !query.isFetching && (
    <ErrorNotice
      error={query.error}
      detail="Your profile did not load."
      onRetry={() => void query.refetch()}
    />
  );

  if (query.data !== undefined) {
    return (
      <OfflineDimmer style={styles.section}>
        {errorNotice}
        <IdentityCard profile={query.data} />
        <AccountDetails profile={query.data} />
      </OfflineDimmer>
    );
  }
  if (query.isFetching) {
    return <AccountSkeleton />;
  }
  return errorNotice || <Notice kind="info" message="Your profile loads when you are online." />;
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
