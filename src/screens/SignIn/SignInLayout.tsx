import type { PropsWithChildren, ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BarcodeBackdrop } from '../../components/header/BarcodeBackdrop';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { BottomSpacer } from '../../components/ui/BottomSpacer';
import { Logo } from '../../components/ui/Logo';
import { ThemedText } from '../../components/ui/ThemedText';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { contentColumn, radii, spacing } from '../../theme/metrics';
import { fixedColors, type Palette } from '../../theme/palette';

const MIN_HEIGHT_FOR_FULL_ARTWORK = 700;

interface Props extends PropsWithChildren {
  title: string;
}

export function SignInLayout({ title, children }: Props): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isCompact = useIsKeyboardVisible() || height < MIN_HEIGHT_FOR_FULL_ARTWORK;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: top }]}>
      <BarcodeBackdrop />
      <OfflineBanner />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.artwork, isCompact && styles.compactArtwork]}>
          <Logo size={isCompact ? 40 : 80} />
          <ThemedText variant="headline" maxFontSizeMultiplier={1} style={styles.appName}>
            Tagbeam
          </ThemedText>
          {!isCompact && (
            <ThemedText variant="paragraph" style={styles.tagline}>
              Scan it. Know it. Label it.
            </ThemedText>
          )}
        </View>
        <View style={styles.panel}>
          <View style={styles.form}>
            <ThemedText role="heading" variant="headline">
              {title}
            </ThemedText>
            {children}
          </View>
          <BottomSpacer />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1 },
    scrollContent: { flexGrow: 1 },
    artwork: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      padding: spacing.lg,
    },
    compactArtwork: { flexDirection: 'row' },
    appName: { fontSize: 28, color: fixedColors.onDark },
    tagline: { marginTop: -spacing.sm, color: fixedColors.onDarkMuted, textAlign: 'center' },
    panel: {
      padding: spacing.xl,
      paddingBottom: spacing.lg,
      borderTopLeftRadius: radii.panel,
      borderTopRightRadius: radii.panel,
      backgroundColor: palette.page,
    },
    form: { ...contentColumn, maxWidth: 420, gap: spacing.lg },
  });
