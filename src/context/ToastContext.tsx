import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useState,
} from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  kind: 'success' | 'info' | 'error';
  message: string;
}

type ShowToast = (toast: Toast) => void;

// Two contexts, so that showing a toast does not re-render the components that can show one.
const ShowToastContext = createContext<ShowToast | null>(null);
const LatestToastContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [latestToast, setLatestToast] = useState<Toast | null>(null);

  return (
    <ShowToastContext value={setLatestToast}>
      <LatestToastContext value={latestToast}>{children}</LatestToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ToastProvider');
}

export function useLatestToast(): Toast | null {
  return useContext(LatestToastContext);
}
