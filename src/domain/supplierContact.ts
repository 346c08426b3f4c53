const EMAIL_PATTERN = /^[\w.+'-]+@[a-z\d-]+(\.[a-z\d-]+)+$/i;
const HTTPS_URL_PATTERN = /^https:\/\/\S+$/i;
const PHONE_PATTERN = /^\+?\d{7,15}$/;

export interface ContactLink {
  kind: 'phone' | 'email' | 'website';
  url: string;
}

/** Returns null for free text, such as a person's name or an account reference. */
export function getContactLink(contact: string): ContactLink | null {
  if (HTTPS_URL_PATTERN.test(contact)) {
    return { kind: 'website', url: contact };
  }
  if (EMAIL_PATTERN.test(contact)) {
    return { kind: 'email', url: `mailto:${contact}` };
  }

  // In "+44 (0)20 ...", the trunk prefix is not dialled.
  const dialledText = contact.startsWith('+') ? contact.replace('(0)', '') : contact;
  const phoneNumber = dialledText.replace(/[\s().-]/g, '');
  return PHONE_PATTERN.test(phoneNumber) ? { kind: 'phone', url: `tel:${phoneNumber}` } : null;
}
