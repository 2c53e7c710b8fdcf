import {createHash, randomBytes, randomInt, scrypt} from 'node:crypto';

import {CODE_LENGTH} from '../../contracts/backupApi';

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Uses scrypt, because a fast hash of one in a million codes is reversed within a second. */
export function hashCode(email: string, code: string): Promise<string> {
  return new Promise((resolve, reject) => {
    scrypt(code, email, 32, {cost: 4096}, (error, key) =>
      error ? reject(error) : resolve(key.toString('hex')),
    );
  });
}
