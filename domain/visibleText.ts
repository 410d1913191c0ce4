/** Without the direction marks, zero-width spaces and soft hyphens that come with pasted text. */
export const visibleText = (text: string): string =>
  text.replace(/[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu, '').trim();

/** The same for all spellings that a reader takes for one value. */
export const comparableText = (text: string): string =>
  visibleText(text).normalize('NFC').replace(/\s+/g, ' ').toLowerCase();
