const MAX_NAME_LENGTH = 50;

/** Builds a file name that is valid on every file system and holds no URI delimiter. */
export function buildFileName(tripName: string, extension: string): string {
  const words = tripName.normalize('NFC').match(/(?:\p{L}\p{M}*|\p{N})+/gu) ?? ['Trip'];
  return `Waypurse-${[...words.join('-')].slice(0, MAX_NAME_LENGTH).join('')}.${extension}`;
}
