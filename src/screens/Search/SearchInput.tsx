import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { usePalette } from '../../context/ThemeContext';
import { MAX_TERM_LENGTH } from '../../domain/search';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { contentColumn, radii, shadows, spacing } from '../../theme/metrics';
import type { Palette } from '../../theme/palette';
import { textVariants } from '../../theme/typography';

interface Props {
  text: string;
  isSearching: boolean;
  onChangeText: (text: string) => void;
}

export function SearchInput({ text, isSearching, onChangeText }: Props): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  const inputRef = useRef<TextInput>(null);
  const isAwaitingText = useIsFocused() && text === '';

  // Typing is the only next step on opening an empty search, and after clearing one.
  useEffect(() => {
    if (isAwaitingText) {
      inputRef.current?.focus();
    }
  }, [isAwaitingText]);

  return (
    <View style={styles.container}>
      <View style={styles.box}>
        <View style={styles.iconSlot}>
          {isSearching ? (
            <ActivityIndicator aria-label="Searching" color={palette.textMuted} />
          ) : (
            <Icon name="magnify" size={24} />
          )}
        </View>
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label="Search assets"
          placeholder="Search assets"
          placeholderTextColor={palette.textMuted}
          value={text}
          onChangeText={onChangeText}
          maxLength={MAX_TERM_LENGTH}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
        {text !== '' && (
          <IconButton icon="close-circle" label="Clear search" onPress={() => onChangeText('')} />
        )}
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { ...contentColumn, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: spacing.xs,
      borderRadius: radii.row,
      backgroundColor: palette.card,
      boxShadow: shadows.card,
    },
    iconSlot: { width: 48, alignItems: 'center' },
    input: {
      ...textVariants.body,
      flex: 1,
      minWidth: 0,
      minHeight: 52,
      padding: 0,
      color: palette.text,
    },
  });
