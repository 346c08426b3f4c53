import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { type ColorScheme, fixedColors, palettes } from '../../theme/palette';
import type { ThemePreference } from '../../types/settings';

interface Props {
  theme: ThemePreference;
}

/** A miniature screen. For the system theme, a dark one covers the right half of a light one. */
export function ThemeThumbnail({ theme }: Props): ReactElement {
  const palette = usePalette();

  return (
    <View style={[styles.thumbnail, { borderColor: palette.outline }]}>
      <MiniatureScreen scheme={theme === 'dark' ? 'dark' : 'light'} />
      {theme === 'system' && (
        <View style={styles.rightHalf}>
          <View style={styles.fullWidth}>
            <MiniatureScreen scheme="dark" />
          </View>
        </View>
      )}
    </View>
  );
}

function MiniatureScreen({ scheme }: { scheme: ColorScheme }): ReactElement {
  const { page, card, inset } = palettes[scheme];
  const cardStyle = [styles.card, { backgroundColor: scheme === 'dark' ? inset : card }];

  return (
    <View style={[styles.screen, { backgroundColor: page }]}>
      <View style={styles.header} />
      <View style={cardStyle} />
      <View style={cardStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { height: 74, borderRadius: radii.control, borderWidth: 1, overflow: 'hidden' },
  rightHalf: { position: 'absolute', right: 0, width: '50%', height: '100%', overflow: 'hidden' },
  fullWidth: { position: 'absolute', right: 0, width: '200%', height: '100%' },
  screen: { flex: 1, gap: 7 },
  header: {
    height: 15,
    borderBottomWidth: 2,
    borderBottomColor: fixedColors.brand,
    backgroundColor: fixedColors.headerEnd,
  },
  card: { height: 17, marginHorizontal: spacing.sm, borderRadius: 5 },
});
