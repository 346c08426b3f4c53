import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef } from 'react';
import { ActivityIndicator, StyleSheet, type TextInput } from 'react-native';

import { TextField } from '../../components/form/TextField';
import { HeaderButton } from '../../components/header/HeaderButton';
import { OrganisationHeader } from '../../components/header/OrganisationHeader';
import { BottomSpacer } from '../../components/ui/BottomSpacer';
import { Screen } from '../../components/ui/Screen';
import { ScreenScrollView } from '../../components/ui/ScreenScrollView';
import { ThemedText } from '../../components/ui/ThemedText';
import { usePalette } from '../../context/ThemeContext';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { CollectionBar } from './CollectionBar';
import { ModeSwitch } from './ModeSwitch';
import { describeOutcome, OutcomeContent } from './OutcomeContent';
import type { ScanLookup } from './useScanLookup';
import type { Scanner } from './useScanner';

interface Props {
  scanner: Scanner;
  onClose: () => void;
}

export function CodeEntry({ scanner, onClose }: Props): ReactElement {
  const { lookup } = scanner;

  function closeEntry(): void {
    lookup.dismissOutcome();
    onClose();
  }

  useAndroidBackButton(closeEntry);

  const closeButton = <HeaderButton icon="close" label="Close" onPress={closeEntry} />;
  return (
    <Screen header={<OrganisationHeader title="Type a code" action={closeButton} />}>
      <ScreenScrollView>
        <ModeSwitch scanner={scanner} />
        <CodeField lookup={lookup} />
        {scanner.mode === 'multiple' && <CollectionBar scanner={scanner} />}
        {lookup.outcome === null ? (
          <ThemedText variant="paragraph" color="textMuted">
            Type it exactly as printed, then press Enter. A Bluetooth or built-in scanner works here
            too.
          </ThemedText>
        ) : (
          <>
            <ThemedText role="heading" variant="title" numberOfLines={3} style={styles.title}>
              {describeOutcome(lookup.outcome).title}
            </ThemedText>
            <OutcomeContent outcome={lookup.outcome} lookup={lookup} />
          </>
        )}
        <BottomSpacer />
      </ScreenScrollView>
    </Screen>
  );
}

/** Uncontrolled: a keyboard scanner types faster than React can echo a `value` back. */
function CodeField({ lookup }: { lookup: ScanLookup }): ReactElement {
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);

  useFocusEffect(useCallback(() => inputRef.current?.focus(), []));

  function submitValue(value: string): void {
    inputRef.current?.clear();
    lookup.lookUpValue(value);
  }

  return (
    <TextField
      ref={inputRef}
      label="Code, barcode or serial number"
      icon="barcode"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      submitBehavior="submit"
      onSubmitEditing={event => submitValue(event.nativeEvent.text)}
      accessory={
        lookup.isPending && (
          <ActivityIndicator
            aria-label="Looking up"
            color={palette.textMuted}
            style={styles.spinner}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
  spinner: { width: MIN_TOUCH_SIZE },
});
