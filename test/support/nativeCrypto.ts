import { createCipheriv, randomBytes } from 'node:crypto';
import { unseal } from './phoneStorage';

// Stands in for expo-crypto's AES, which is native code. The browser tests run its real web half.
const keyOf = (hex) => ({ hex, encoded: async (to) => Buffer.from(hex, 'hex').toString(to) });

export const AESEncryptionKey = {
  generate: async () => keyOf(randomBytes(32).toString('hex')),
  async import(text, encoding) {
    const bytes = Buffer.from(text, encoding);
    if (![16, 24, 32].includes(bytes.length)) throw new Error('Invalid key length');
    return keyOf(bytes.toString('hex'));
  },
};

export const AESSealedData = {
  fromParts: (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part, 'base64'))),
};

export async function aesEncryptAsync(bytes, { hex }) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', Buffer.from(hex, 'hex'), nonce);
  const sealed = Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
  return { combined: async (encoding) => sealed.toString(encoding) };
}

export const aesDecryptAsync = async (sealed, { hex }, { output }) =>
  Buffer.from(unseal(sealed.toString('base64'), hex)).toString(output);
