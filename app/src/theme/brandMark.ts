/** Returns the Waypurse mark as SVG: a coin purse whose body is a map pin. */
export function renderBrandMark(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" fill="${color}">
  <circle cx="42.5" cy="12" r="7"/>
  <circle cx="57.5" cy="12" r="7"/>
  <rect x="21" y="19" width="58" height="9" rx="4.5"/>
  <path fill-rule="evenodd" d="M25 32h50c7 6 11 13 11 21 0 16-17 29-32.5 41.5a5.5 5.5 0 0 1-7 0C31 82 14 69 14 53c0-8 4-15 11-21Z M50 44a12 12 0 1 0 0 24 12 12 0 0 0 0-24Z"/>
</svg>`;
}
