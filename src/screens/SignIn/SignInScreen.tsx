import { type ReactElement, useState } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import { useSettings } from '../../context/SettingsContext';
import { resolveServerUrl } from '../../domain/serverAddress';
import type { SessionEndReason } from '../../services/auth/Session';
import { CredentialsForm } from './CredentialsForm';
import { ServerAddressForm } from './ServerAddressForm';
import { ServerRow } from './ServerRow';
import { SignInLayout } from './SignInLayout';
import { useSignInForm } from './useSignInForm';

interface Props {
  endReason: SessionEndReason | undefined;
}

export function SignInScreen({ endReason }: Props): ReactElement {
  const { serverConfig } = useDependencies();
  const { settings, updateSettings } = useSettings();
  const form = useSignInForm(endReason);
  const [isChangingServer, setIsChangingServer] = useState(false);
  const serverUrl = resolveServerUrl(serverConfig, settings);

  function saveServerUrl(verifiedUrl: string): void {
    updateSettings({ serverUrl: verifiedUrl });
    form.clearMessage();
    setIsChangingServer(false);
  }

  if (serverUrl === null || isChangingServer) {
    return (
      <SignInLayout title="Connect to your server">
        <ServerAddressForm
          currentUrl={serverUrl}
          onVerified={saveServerUrl}
          onCancel={() => setIsChangingServer(false)}
        />
      </SignInLayout>
    );
  }

  return (
    <SignInLayout title="Welcome back">
      <CredentialsForm form={form} serverUrl={serverUrl} />
      {serverConfig.fixedUrl === null && (
        <ServerRow serverUrl={serverUrl} onChange={() => setIsChangingServer(true)} />
      )}
    </SignInLayout>
  );
}
