import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { TextField } from '../../components/form/TextField';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { ThemedText } from '../../components/ui/ThemedText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme/metrics';
import type { SignInForm } from './useSignInForm';

interface Props {
  form: SignInForm;
  serverUrl: string;
}

export function CredentialsForm({ form, serverUrl }: Props): ReactElement {
  const isOnline = useIsOnline();
  const passwordRef = useRef<TextInput>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const submitForm = (): void => void form.submitCredentials(serverUrl);

  return (
    <>
      {form.message && <Notice kind={form.message.kind} message={form.message.text} />}
      <TextField
        label="Email"
        icon="email-outline"
        value={form.credentials.email}
        error={form.fieldErrors.email}
        onChangeText={email => form.updateCredentials({ email })}
        autoComplete="username"
        textContentType="username"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
        label="Password"
        icon="lock-outline"
        value={form.credentials.password}
        error={form.fieldErrors.password}
        onChangeText={password => form.updateCredentials({ password })}
        autoComplete="current-password"
        textContentType="password"
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
        accessory={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <Button
        label="Sign in"
        isBusy={form.isSubmitting}
        isDisabled={!isOnline}
        onPress={submitForm}
        style={styles.button}
      />
      <ThemedText variant="paragraph" color="textMuted" style={styles.hint}>
        There is no registration. Accounts come from your organisation: contact your administrator.
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.xs },
  hint: { fontSize: 13, textAlign: 'center' },
});
