export const SHARE_ID_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const SHARE_ID_LENGTH = 10;

const SHARE_ID_PATTERN = new RegExp(`^[${SHARE_ID_ALPHABET}]{${SHARE_ID_LENGTH}}$`);

/** Decodes Crockford base32 as typed: case, spaces and hyphens are ignored, O is 0, and I and L are 1. */
export function parseShareId(text: string): string | null {
  const shareId = text
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return SHARE_ID_PATTERN.test(shareId) ? shareId : null;
}

export function formatShareId(shareId: string): string {
  return `${shareId.slice(0, 5)}-${shareId.slice(5)}`;
}
