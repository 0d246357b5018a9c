import { html, type HtmlValue, type Markup } from './html';
import type { CategoryInfo } from '../../i18n/describeLedger';

export interface TableColumn {
  label: string;
  isNumeric?: boolean;
}

function getCellClass(column: TableColumn | undefined): string {
  return column?.isNumeric ? 'number' : '';
}

export function renderTableRow(columns: TableColumn[], cells: HtmlValue[]): Markup {
  return html`<tr>
    ${cells.map((cell, index) => html`<td class="${getCellClass(columns[index])}">${cell}</td>`)}
  </tr>`;
}

export function renderTable(columns: TableColumn[], rows: Markup[]): Markup {
  const headCells = columns.map((column) => html`<th class="${getCellClass(column)}">${column.label}</th>`);
  return html`<table>
    <thead>
      <tr>
        ${headCells}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

/** Renders a titled table that stays on one page, or nothing when it has no rows. */
export function renderTableSection(
  title: string,
  columns: TableColumn[],
  rows: HtmlValue[][],
): Markup | null {
  if (rows.length === 0) return null;
  return html`<section>
    <h2>${title}</h2>
    ${renderTable(
      columns,
      rows.map((cells) => renderTableRow(columns, cells)),
    )}
  </section>`;
}

/** Isolates users' text, so that a right-to-left name does not reorder what is around it. */
export function isolateText(text: string): Markup {
  return html`<bdi>${text}</bdi>`;
}

export function renderCategory({ color, label }: CategoryInfo): Markup {
  return html`<span class="dot" style="background: ${color}"></span>${isolateText(label)}`;
}
