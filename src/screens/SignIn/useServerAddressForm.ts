import { useEffect, useRef, useState } from 'react';

import { describeRequestError } from '../../components/states/describeRequestError';
import { useDependencies } from '../../context/DependenciesContext';
import {
  type AddressProblem,
  formatServerAddress,
  parseServerAddress,
} from '../../domain/serverAddress';
import { ApiError } from '../../services/api/ApiError';
import { verifyServer } from '../../services/api/verifyServer';

const PROBLEM_MESSAGES: Record<AddressProblem, string> = {
  malformed: 'Enter an address such as assets.example.com.',
  insecure: 'Plain HTTP is not secure. Use an address that starts with https://.',
};

interface ServerAddressFormState {
  address: string;
  error: string | undefined;
  isVerifying: boolean;
  changeAddress: (address: string) => void;
  submitAddress: () => Promise<void>;
}

export function useServerAddressForm(
  currentUrl: string | null,
  onVerified: (serverUrl: string) => void,
): ServerAddressFormState {
  const dependencies = useDependencies();
  const [address, setAddress] = useState(formatServerAddress(currentUrl ?? ''));
  const [error, setError] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);
  const controllerRef = useRef<AbortController>(null);

  // After Cancel, a late answer must not change the server.
  useEffect(() => () => controllerRef.current?.abort(), []);

  function changeAddress(newAddress: string): void {
    setAddress(newAddress);
    setError(undefined);
  }

  async function submitAddress(): Promise<void> {
    if (isVerifying) {
      return;
    }

    const parsedAddress = parseServerAddress(address, dependencies.serverConfig.allowsLocalHttp);
    if (!parsedAddress.isValid) {
      setError(PROBLEM_MESSAGES[parsedAddress.problem]);
      return;
    }

    setError(undefined);
    setIsVerifying(true);
    controllerRef.current = new AbortController();
    try {
      await verifyServer(dependencies, parsedAddress.url, controllerRef.current.signal);
      onVerified(parsedAddress.url);
    } catch (verificationError) {
      setError(describeVerificationError(verificationError));
      setIsVerifying(false);
    }
  }

  return { address, error, isVerifying, changeAddress, submitAddress };
}

function describeVerificationError(error: unknown): string {
  switch (error instanceof ApiError ? error.kind : undefined) {
    case 'offline':
      return describeRequestError(error).title;
    case 'unreachable':
    case 'timeout':
      return 'Cannot reach this server. Check the address and your connection.';
    case 'server_error':
      return 'This server reported a problem. Check the address or try again later.';
    default:
      return 'This is not a Tagbeam server. Check the address with your administrator.';
  }
}
