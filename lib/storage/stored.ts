import { z } from 'zod';

/** The version of what the app keeps on the phone. */
export const PHONE_FORMAT_VERSION = 2;

export const STORAGE_KEYS = {
  installed: (secureKey: string) => `offdesk.installed.${secureKey}`,
  copy: 'offdesk.copy',
  lock: 'offdesk.lock',
  signingOut: 'offdesk.signingOut',
  sentPostings: (dealerId: string) => `offdesk.sent.${dealerId}`,
};

const versioned = z.looseObject({ version: z.number().max(PHONE_FORMAT_VERSION) });

export const writeStored = (content: object): string =>
  JSON.stringify({ version: PHONE_FORMAT_VERSION, ...content });

/** Null where the text is missing, damaged or of a later version. */
export function readStored<Content>(
  text: string | null,
  schema: z.ZodType<Content>,
): Content | null {
  try {
    return schema.parse(versioned.parse(JSON.parse(text ?? '')));
  } catch {
    return null;
  }
}
