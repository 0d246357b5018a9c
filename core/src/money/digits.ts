/** The code point of zero in each decimal script that a device region can format numbers in. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0, 0x1c50, 0x11136, 0x1e950,
];

function toAsciiDigit(character: string): string {
  const codePoint = character.codePointAt(0) ?? 0;
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Rewrites digits, separators and minus signs of any script in ASCII and removes direction marks. */
export function normalizeNumerals(text: string): string {
  return text
    .replace(/[٬’‘ʼ´`]/g, "'")
    .normalize('NFKC')
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u0660-\u1c59\u{11136}-\u{1113f}\u{1e950}-\u{1e959}]/gu, toAsciiDigit)
    .replace(/٫/g, '.')
    .replace(/،/g, ',')
    .replace(/[−‐‒–—]/g, '-');
}
