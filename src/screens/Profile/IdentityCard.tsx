import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '../../components/ui/GradientFill';
import { ThemedText } from '../../components/ui/ThemedText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, spacing } from '../../theme/metrics';
import { fixedColors } from '../../theme/palette';
import type { Profile } from '../../types/api';

interface Props {
  profile: Profile;
}

export function IdentityCard({ profile }: Props): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.card}>
      <GradientFill startColor={fixedColors.brand} endColor={fixedColors.brandDeep} />
      <View style={styles.ring} />
      {!isLargeText && (
        <View aria-hidden style={styles.avatar}>
          <ThemedText variant="title" allowFontScaling={false} style={styles.initials}>
            {extractInitials(profile.displayName)}
          </ThemedText>
        </View>
      )}
      <View style={styles.names}>
        <ThemedText variant="title" style={styles.text}>
          {profile.displayName}
        </ThemedText>
        <ThemedText variant="paragraph" style={styles.text}>
          {profile.email}
        </ThemedText>
      </View>
    </View>
  );
}

function extractInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/);
  const [firstInitial, ...otherInitials] = words.map(word => Array.from(word)[0]);
  return [firstInitial, otherInitials.at(-1)].join('').toUpperCase();
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: fixedColors.brand,
    overflow: 'hidden',
  },
  ring: {
    position: 'absolute',
    top: -64,
    right: -44,
    width: 176,
    height: 176,
    borderRadius: radii.pill,
    borderWidth: 24,
    borderColor: fixedColors.onDark,
    opacity: 0.08,
  },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: fixedColors.onDark,
  },
  initials: { color: fixedColors.brandDeep },
  names: { flex: 1 },
  text: { color: fixedColors.onDark },
});
