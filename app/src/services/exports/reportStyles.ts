import { LIGHT_THEME } from '../../theme/tokens';

/** Base64-encoded TrueType files, embedded because the print view cannot load the app's assets. */
export interface ReportFonts {
  regular: string;
  bold: string;
}

export function buildReportStyles(fonts: ReportFonts): string {
  const { colors } = LIGHT_THEME;
  return `
    @font-face { font-family: 'DM Sans'; font-weight: 400; src: url(data:font/ttf;base64,${fonts.regular}); }
    @font-face { font-family: 'DM Sans'; font-weight: 700; src: url(data:font/ttf;base64,${fonts.bold}); }
    @page { size: A4; margin: 14mm; }
    * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { margin: 0; color: ${colors.text}; font: 12px/1.4 'DM Sans', sans-serif; }
    h1 { margin: 0; font-size: 26px; line-height: 1.2; overflow-wrap: anywhere; }
    h2 { margin: 22px 0 6px; color: ${colors.accent}; font-size: 12px; letter-spacing: 1px; text-transform: uppercase; break-after: avoid; }
    p { margin: 0; }
    section, tr, footer { break-inside: avoid; page-break-inside: avoid; }
    header { display: flex; gap: 16px; align-items: center; padding: 22px; border-radius: 20px; color: ${colors.onFill}; }
    header strong { display: block; font-size: 30px; line-height: 1.2; }
    footer { margin-top: 20px; break-before: avoid; }
    table { width: 100%; border-collapse: collapse; }
    thead { display: table-header-group; }
    th, td { padding: 5px 6px; border-bottom: 1px solid ${colors.hairline}; text-align: left; vertical-align: top; overflow-wrap: break-word; }
    th { color: ${colors.secondary}; font-size: 11px; }
    svg { display: block; width: 100%; }
    .emoji { width: 60px; height: 60px; border-radius: 18px; overflow: hidden; background: ${colors.card}; font-size: 30px; line-height: 60px; text-align: center; }
    .title { flex: 1; }
    .number { text-align: right; white-space: nowrap; }
    .muted { color: ${colors.secondary}; font-size: 11px; }
    .note { white-space: pre-wrap; overflow-wrap: anywhere; }
    .pending { color: ${colors.warning}; font-weight: 700; }
    .notice { margin-top: 10px; padding: 8px 12px; border-radius: 12px; background: ${colors.warningTint}; color: ${colors.warning}; }
    .tiles { display: flex; gap: 8px; margin-top: 10px; }
    .tile { flex: 1; padding: 10px 12px; border-radius: 14px; background: ${colors.fill}; }
    .tile strong { display: block; font-size: 15px; white-space: nowrap; }
    .bar { height: 7px; min-width: 110px; margin-top: 5px; border-radius: 4px; overflow: hidden; background: ${colors.fill}; }
    .bar div { height: 100%; border-radius: 4px; }
    .dot { display: inline-block; width: 8px; height: 8px; margin-right: 6px; border-radius: 4px; }
    .day { break-after: avoid; font-weight: 700; background: ${colors.fill}; }
    .axis { display: flex; justify-content: space-between; }
  `;
}
