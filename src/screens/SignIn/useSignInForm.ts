import { useState } from 'react';

import { useAuth } from '../../context/AuthContext';
import type { SessionEndReason } from '../../services/auth/Session';
import type { SignInRequest } from '../../types/api';
import { describeSessionEnd, describeSignInError, type FormMessage } from './signInMessages';

type FieldErrors = Partial<Record<keyof SignInRequest, string>>;

export interface SignInForm {
  credentials: SignInRequest;
  fieldErrors: FieldErrors;
  message: FormMessage | null;
  isSubmitting: boolean;
  updateCredentials: (changes: Partial<SignInRequest>) => void;
  submitCredentials: (serverUrl: string) => Promise<void>;
  clearMessage: () => void;
}

export function useSignInForm(endReason: SessionEndReason | undefined): SignInForm {
  const { signIn } = useAuth();
  const [credentials, setCredentials] = useState({ email: '', password: '' });
  const [message, setMessage] = useState(describeSessionEnd(endReason));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const fieldErrors = validateCredentials(credentials);

  async function submitCredentials(serverUrl: string): Promise<void> {
    setHasSubmitted(true);
    if (isSubmitting || fieldErrors.email || fieldErrors.password) {
      return;
    }

    setMessage(null);
    setIsSubmitting(true);
    try {
      await signIn(serverUrl, credentials);
    } catch (error) {
      setMessage({ kind: 'error', text: describeSignInError(error) });
      setIsSubmitting(false);
    }
  }

  return {
    credentials,
    fieldErrors: hasSubmitted ? fieldErrors : {},
    message,
    isSubmitting,
    updateCredentials: changes => setCredentials(current => ({ ...current, ...changes })),
    submitCredentials,
    clearMessage: () => setMessage(null),
  };
}

function validateCredentials({ email, password }: SignInRequest): FieldErrors {
  return {
    email: email.trim() === '' ? 'Enter your email.' : undefined,
    password: password === '' ? 'Enter your password.' : undefined,
  };
}
