import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { version } from '../../../package.json';
import { OrganisationHeader } from '../../components/header/OrganisationHeader';
import { BottomSpacer } from '../../components/ui/BottomSpacer';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { ThemedText } from '../../components/ui/ThemedText';
import { useSession } from '../../context/AuthContext';
import { useProfileQuery } from '../../hooks/queries/useProfileQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { AccountSection } from './AccountSection';
import { ThemeSelector } from './ThemeSelector';

export function ProfileScreen(): ReactElement {
  const session = useSession();
  const query = useProfileQuery();
  const { refreshControl } = usePullToRefresh(query.refetch);

  return (
    <Screen header={<OrganisationHeader title="Profile" />}>
      <ScreenScrollView refreshControl={refreshControl}>
        <AccountSection query={query} />
        <ThemeSelector />
        <Button
          variant="destructive"
          icon="logout"
          label="Sign out"
          onPress={() => void session.signOut()}
        />
        <ThemedText variant="caption" color="textMuted" style={styles.version}>
          Tagbeam {version}
        </ThemedText>
        <BottomSpacer />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
