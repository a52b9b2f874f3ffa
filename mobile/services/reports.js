import { color } from "../constants/tokens";
import { translator } from "../locales";
import { useSession } from "../stores/session";
import { formatDate, formatTime } from "./formats";
import { printPage } from "./printer";
import { serverNow } from "./serverClock";

/** Markup that is known to be safe. Everything else is escaped on its way into `html`. */
export class Markup {
  constructor(source) {
    this.source = source;
  }
}

function sourceOf(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(sourceOf).join("");
  return String(value === false ? "" : (value ?? "")).replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

export const html = (parts, ...values) =>
  new Markup(parts.map((part, index) => part + sourceOf(values[index])).join(""));

export const tableOf = (headings, rows) =>
  html`<table>
    <thead><tr>${headings.map((heading) => html`<th>${heading}</th>`)}</tr></thead>
    <tbody>${rows.map((row) => html`<tr>${row.map((cell) => html`<td>${cell}</td>`)}</tr>`)}</tbody>
  </table>`;

/** Room to sign, for each `{ title, name? }`. */
export const signaturesOf = (signers) =>
  html`<div class="signatures">
    ${signers.map(({ title, name }) => html`<div>${title}<p>${name || "(………………………………)"}</p></div>`)}
  </div>`;

const STYLE = `
  body { font: 10pt Arial, sans-serif; color: black; margin: 0; }
  header { border-bottom: 2px solid ${color.navy}; margin-bottom: 10pt; padding-bottom: 6pt; }
  h1 { font-size: 15pt; margin: 2pt 0; color: ${color.navy}; }
  h2 { font-size: 12pt; }
  table { border-collapse: collapse; width: 100%; margin: 6pt 0; }
  th, td { border: 1px solid ${color.navy}; padding: 3pt 5pt; text-align: left; }
  th { border-width: 2px; }
  tr, .signatures { break-inside: avoid; }
  .signatures { display: flex; justify-content: space-around; text-align: center; margin-top: 18pt; }
  .signatures p { margin-top: 48pt; }
  footer { margin-top: 10pt; font-size: 8pt; }`;

/** Prints `body` (made with `html`) on A4, under the school's name. `style` adds CSS of ours. */
export function printReport({ title, subtitle, body, landscape = false, style = "" }) {
  const css = new Markup(
    `@page { size: A4 ${landscape ? "landscape" : "portrait"}; margin: 14mm; } ${STYLE} ${style}`,
  );
  const at = `${formatDate(serverNow())} ${formatTime(serverNow())}`;
  const page = html`<!doctype html>
    <html lang="${translator.language}">
      <head><meta charset="utf-8" /><title>${title}</title>${new Markup(`<style>${css.source}</style>`)}</head>
      <body>
        <header><b>${useSession.getState().school.name}</b><h1>${title}</h1>${subtitle}</header>
        ${body}
        <footer>${translator.t("common.printedAt", { at })}</footer>
      </body>
    </html>`;
  return printPage(page.source);
}
