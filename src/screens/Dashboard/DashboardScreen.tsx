import type { ReactElement } from 'react';

import { HeaderButton } from '../../components/header/HeaderButton';
import { OrganisationHeader } from '../../components/header/OrganisationHeader';
import { QueryContent } from '../../components/states/QueryContent';
import { StateMessage } from '../../components/states/StateMessage';
import { BottomSpacer } from '../../components/ui/BottomSpacer';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { type DashboardData, useDashboardQuery } from '../../hooks/queries/useDashboardQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { DashboardSkeleton } from './DashboardSkeleton';
import { RecentAssets } from './RecentAssets';
import { TotalsCard } from './TotalsCard';
import { WarrantyCard } from './WarrantyCard';

export function DashboardScreen(): ReactElement {
  const query = useDashboardQuery();
  const { refreshControl, buttonProps } = usePullToRefresh(query.refetch);

  function renderContent({ stats, recentAssets }: DashboardData): ReactElement {
    if (stats.total === 0) {
      return (
        <StateMessage
          icon="package-variant"
          title="No assets recorded yet by your organisation."
          description="They appear here as soon as your administrator adds them."
          refreshControl={refreshControl}
        >
          <Button variant="secondary" label="Check again" icon="refresh" {...buttonProps} />
        </StateMessage>
      );
    }

    return (
      <ScreenScrollView refreshControl={refreshControl}>
        <TotalsCard stats={stats} />
        <WarrantyCard expiringCount={stats.expiringWarrantyCount ?? 0} />
        <RecentAssets assets={recentAssets} />
        <BottomSpacer />
      </ScreenScrollView>
    );
  }

  const refreshButton = <HeaderButton label="Refresh" icon="refresh" {...buttonProps} />;
  return (
    <Screen header={<OrganisationHeader title="Dashboard" action={refreshButton} />}>
      <QueryContent query={query} skeleton={<DashboardSkeleton />}>
        {renderContent}
      </QueryContent>
    </Screen>
  );
}
