import { randomInt } from 'node:crypto';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../domain/fields.js';
import { CommandError } from '../cli/CommandError.js';

// Passwords are typed on phones, so the alphabet has no capitals and no look-alikes such as l and 1.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const GROUP_COUNT = 4;
const GROUP_LENGTH = 4;

/** Returns a password with 79 bits of entropy, in the form xxxx-xxxx-xxxx-xxxx. */
export function generatePassword(): string {
  return Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
}

function generateGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

export function formatGeneratedPassword(password: string): string {
  return `Password (shown only once): ${password}`;
}

export async function readPassword(stdin: Readable): Promise<string> {
  const input = await text(stdin);
  const password = input.replace(/\r?\n$/, '');

  if (/[\r\n]/.test(password)) {
    throw new CommandError('The password on stdin must be a single line.');
  }
  if (password.length < MIN_PASSWORD_LENGTH || password.length > MAX_PASSWORD_LENGTH) {
    throw new CommandError(
      `The password on stdin must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} ` +
        `characters, but it has ${password.length}.`,
    );
  }
  return password;
}
