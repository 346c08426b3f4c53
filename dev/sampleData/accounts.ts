import type { Account } from './types';

export const SAMPLE_PASSWORD = 'tagbeam-dev';

export const accounts = {
  staff: {
    email: 'sam@larkfield.example',
    name: 'Sam Ellery',
    department: 'Design',
    description: 'Larkfield Engineering',
  },
  emptyOrganisation: {
    email: 'noor@newbrook.example',
    name: 'Noor Haddad',
    description: 'An organisation with no assets',
  },
  disabled: {
    email: 'alex@larkfield.example',
    name: 'Alex Whitlock',
    department: 'Workshop',
    isDisabled: true,
    description: 'A disabled account',
  },
} satisfies Record<string, Account & { description: string }>;
