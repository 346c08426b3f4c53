import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { IconTile } from '../../components/ui/IconTile';
import { ThemedText } from '../../components/ui/ThemedText';
import { MISSING_VALUE } from '../../constants/messages';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { spacing } from '../../theme/metrics';
import type { Profile } from '../../types/api';
import type { IconName } from '../../types/icon';
import { formatDateTime } from '../../utils/formatDate';

const ROLE_LABELS: Record<Profile['role'], string> = { staff: 'Staff', admin: 'Administrator' };

interface Props {
  profile: Profile;
}

export function AccountDetails({ profile }: Props): ReactElement {
  const lastSignIn = formatDateTime(profile.lastSignInAt, useCurrentTime());

  return (
    <Card style={styles.card}>
      <AccountRow icon="badge-account-outline" label="Role" value={ROLE_LABELS[profile.role]} />
      <Divider />
      <AccountRow icon="account-group-outline" label="Department" value={profile.department} />
      <Divider />
      <AccountRow icon="domain" label="Organisation" value={profile.organisation.name} />
      <Divider />
      <AccountRow icon="clock-outline" label="Last sign-in" value={lastSignIn} />
    </Card>
  );
}

interface RowProps {
  icon: IconName;
  label: string;
  value: string | null;
}

function AccountRow({ icon, label, value }: RowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone="navy" size={34} />
      <View style={styles.texts}>
        <ThemedText variant="caption" color="textMuted">
          {label}
        </ThemedText>
        <ThemedText variant="bodyStrong">{value ?? MISSING_VALUE}</ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 11 },
  texts: { flex: 1, gap: 1 },
});
