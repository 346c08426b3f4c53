import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ErrorNotice } from '../../components/states/ErrorNotice';
import { usePalette } from '../../context/ThemeContext';
import { spacing } from '../../theme/metrics';

interface Props {
  query: UseInfiniteQueryResult;
}

export function NextPageStatus({ query }: Props): ReactElement | null {
  const palette = usePalette();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label="Loading more"
        color={palette.textMuted}
        style={styles.spinner}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <ErrorNotice
        error={query.error}
        detail="The rest did not load."
        onRetry={() => void query.fetchNextPage()}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.md },
});
