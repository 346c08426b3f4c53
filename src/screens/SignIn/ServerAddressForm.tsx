import type { ReactElement } from 'react';

import { TextField } from '../../components/form/TextField';
import { Button } from '../../components/ui/Button';
import { TextButton } from '../../components/ui/TextButton';
import { ThemedText } from '../../components/ui/ThemedText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerAddressForm } from './useServerAddressForm';

interface Props {
  currentUrl: string | null;
  onVerified: (serverUrl: string) => void;
  onCancel: () => void;
}

export function ServerAddressForm({ currentUrl, onVerified, onCancel }: Props): ReactElement {
  const isOnline = useIsOnline();
  const form = useServerAddressForm(currentUrl, onVerified);
  const submitForm = (): void => void form.submitAddress();

  return (
    <>
      <ThemedText variant="paragraph" color="textSecondary">
        Your organisation runs its own Tagbeam server. Your administrator can give you the address.
      </ThemedText>
      <TextField
        label="Server address"
        icon="server-network"
        placeholder="assets.example.com"
        value={form.address}
        error={form.error}
        onChangeText={form.changeAddress}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        label="Continue"
        isBusy={form.isVerifying}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
      {currentUrl !== null && <TextButton label="Cancel" onPress={onCancel} />}
    </>
  );
}
