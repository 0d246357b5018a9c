import { parseShareId } from './shareId';

export const LINK_PREFIX = 'waypurse://';

export const CODE_PURPOSES = ['verify', 'magic-link', 'reset'] as const;
export type CodePurpose = (typeof CODE_PURPOSES)[number];

export interface CodeLink {
  purpose: CodePurpose;
  code: string;
}

const TRAVELLER_LINK_PREFIX = `${LINK_PREFIX}traveller/`;
const CODE_LINK_PATTERN = new RegExp(`^${LINK_PREFIX}code/([a-z-]+)/(\\d{6})$`);

/** Builds the content of a user's QR code. */
export function buildTravellerLink(shareId: string): string {
  return TRAVELLER_LINK_PREFIX + shareId;
}

/** Returns the personal ID in a scanned QR code, or null when the code is not a Waypurse one. */
export function parseTravellerLink(url: string): string | null {
  return url.startsWith(TRAVELLER_LINK_PREFIX) ? parseShareId(url.slice(TRAVELLER_LINK_PREFIX.length)) : null;
}

/** Builds the deep link that delivers a mailed code to the app. */
export function buildCodeLink({ purpose, code }: CodeLink): string {
  return `${LINK_PREFIX}code/${purpose}/${code}`;
}

export function parseCodeLink(url: string): CodeLink | null {
  const [, purposeText, code] = CODE_LINK_PATTERN.exec(url) ?? [];
  const purpose = CODE_PURPOSES.find((candidate) => candidate === purposeText);
  return purpose && code ? { purpose, code } : null;
}
