import type { ReactElement } from 'react';

import { useDependencies } from '../../context/DependenciesContext';
import { useShowToast } from '../../context/ToastContext';
import { type ContactLink, getContactLink } from '../../domain/supplierContact';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { IconName } from '../../types/icon';
import { DetailField, type FieldProps } from './DetailField';

const CONTACT_ACTIONS: Record<ContactLink['kind'], { icon: IconName; label: string }> = {
  phone: { icon: 'phone-outline', label: 'Call' },
  email: { icon: 'email-outline', label: 'Send an email' },
  website: { icon: 'open-in-new', label: 'Open the website' },
};

export function CopyableField({ label, value }: FieldProps): ReactElement {
  const { clipboard, haptics } = useDependencies();
  const showToast = useShowToast();

  function copyValue(text: string): void {
    clipboard.copyText(text);
    haptics.playFeedback('selection');
    showToast({ kind: 'success', message: `${label} copied` });
  }

  return (
    <DetailField
      label={label}
      value={value}
      variant="code"
      action={{ role: 'button', icon: 'content-copy', label: 'Copy', onPress: copyValue }}
    />
  );
}

export function LocationField(props: FieldProps): ReactElement {
  const navigation = useRootNavigation();

  function openList(location: string): void {
    navigation.navigate('AssetList', { filter: { kind: 'location', location } });
  }

  return (
    <DetailField
      {...props}
      action={{ role: 'link', icon: 'chevron-right', label: 'List its assets', onPress: openList }}
    />
  );
}

export function ContactField({ label, value }: FieldProps): ReactElement {
  const { appLauncher } = useDependencies();
  const showToast = useShowToast();

  const link = value === null ? null : getContactLink(value);
  if (link === null) {
    return <DetailField label={label} value={value} />;
  }

  const openLink = (): void => {
    appLauncher.openUrl(link.url).catch(() => {
      showToast({ kind: 'error', message: 'No app on this phone can open that contact.' });
    });
  };

  return (
    <DetailField
      label={label}
      value={value}
      action={{ role: 'link', ...CONTACT_ACTIONS[link.kind], onPress: openLink }}
    />
  );
}
