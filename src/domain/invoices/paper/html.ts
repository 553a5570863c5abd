/** An invoice as a page for a phone's own printer, which has a font for every script. */
import { markSvg, palette } from '../../brand';
import { initials } from '../../text/words';
import type { InvoiceView, Labelled, PartyView } from '../view';
import { qrSvg } from './page';

class Markup {
  constructor(readonly source: string) {}
}

type Part = string | Markup | Markup[] | null;

function written(part: Part = null): string {
  if (typeof part === 'string') return part.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
  return [part ?? []]
    .flat()
    .map(({ source }) => source)
    .join('');
}

/** Text that is put into it stays text. */
const markup = (fixed: TemplateStringsArray, ...parts: Part[]): Markup =>
  new Markup(fixed.map((source, index) => source + written(parts[index])).join(''));

const styles = (margin?: number): Markup =>
  new Markup(`
  ${margin ? `@page { margin: ${margin}pt }` : ''}
  * { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  body { font: 10.5pt/1.5 system-ui, sans-serif; color: ${palette.ink}; overflow-wrap: anywhere }
  article + article { break-before: page }
  p { white-space: pre-line }
  h1 { font-size: 27pt; line-height: 1.2; color: ${palette.blue} }
  h2, th { font-size: 9.5pt; letter-spacing: .7pt; text-transform: uppercase; color: ${palette.grey} }
  h3 { font-size: 13pt }
  a { color: ${palette.blue} }
  section, tr, footer { break-inside: avoid }
  section { margin-top: 16pt }
  table { width: 100%; margin-top: 22pt; border-collapse: collapse }
  th { color: ${palette.blue}; border-bottom: 2pt solid }
  td { border-bottom: 1pt solid ${palette.line} }
  th, td { padding: 8pt 0; text-align: left; vertical-align: top }
  th + th, td + td { padding-left: 18pt; text-align: right; white-space: nowrap }
  td + td, .sums span + span { font-family: ui-monospace, Menlo, monospace; white-space: nowrap }
  header { padding-bottom: 22pt; border-bottom: 1pt solid ${palette.line} }
  header img { max-width: 110pt; max-height: 60pt }
  footer { margin-top: 22pt; padding-top: 10pt; border-top: 1pt solid ${palette.line}; font-size: 9.5pt }
  footer svg { width: 14pt; height: 14pt }
  .row { display: flex; gap: 12pt; align-items: flex-start }
  .grow { flex: 1 }
  .end { text-align: right }
  .muted, header p { color: ${palette.muted} }
  .monogram { width: 48pt; border-radius: 14pt; font-size: 16pt; line-height: 48pt; text-align: center;
    background: ${palette.blue}; color: ${palette.white} }
  .dates { width: 190pt; line-height: 2 }
  .sums { width: 270pt; margin-left: auto; line-height: 2.1 }
  .due { align-items: center; border-top: 1pt solid ${palette.line}; font-size: 12pt; font-weight: bold }
  .due span + span { font-size: 21pt; color: ${palette.green} }
  .link { align-items: center; padding: 12pt 12pt 12pt 16pt; border: 1pt solid ${palette['blue-edge']}; border-radius: 16pt }
  .link svg { width: 72pt; height: 72pt }`);

const party = ({ name, details }: PartyView): Markup =>
  markup`<h3>${name}</h3>${details.map((detail) => markup`<p>${detail}</p>`)}`;

const pair = ({ label, value }: Labelled): Markup =>
  markup`<div class="row"><span class="grow muted">${label}</span><span>${value}</span></div>`;

const line = ({ description, qty, unitPrice, amount }: InvoiceView['lines'][number]): Markup =>
  markup`<tr><td>${description}</td><td>${qty}</td><td>${unitPrice}</td><td>${amount}</td></tr>`;

const paragraph = (title: string, text: string): Part =>
  text && markup`<section><h2>${title}</h2><p>${text}</p></section>`;

function sheet(view: InvoiceView, logo?: string): Markup {
  const { number, stamp, from, due, link } = view;
  return markup`<article>
  <header class="row">
    ${logo ? markup`<img alt="" src="${logo}">` : markup`<b class="monogram">${initials(from.name)}</b>`}
    <div class="grow">${party(from)}</div>
    <div class="end">
      <h1>${view.title}</h1><h3>${number}</h3>
      ${stamp && markup`<h3 style="color: ${palette[stamp.tone]}">${stamp.label.toUpperCase()}</h3>`}
    </div>
  </header>
  <section class="row">
    <div class="grow"><h2>Billed to</h2>${party(view.to)}</div>
    <div class="dates">${view.dates.map(pair)}</div>
  </section>
  <table>
    <thead><tr>${view.headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
    <tbody>${view.lines.map(line)}</tbody>
  </table>
  <section class="sums">
    ${view.sums.map(pair)}
    <div class="row due"><span class="grow">${due.label} (${view.currency})</span><span>${due.value}</span></div>
  </section>
  ${paragraph('Notes', view.notes)}
  ${paragraph('How to pay', view.paymentInstructions)}
  ${
    link &&
    markup`<section class="row link">
      <div class="grow">
        <h3>${link.heading}</h3><p class="muted">${link.hint}</p><a href="${link.url}">${link.url}</a>
      </div>
      ${new Markup(qrSvg(link.url))}
    </section>`
  }
  <footer class="row muted">${new Markup(markSvg())}<span class="grow">Made with Crewlark</span>${number}</footer>
</article>`;
}

/** Each begins on a page of its own. `logo` is a data URL. */
export function invoiceHtml(
  views: InvoiceView[],
  { logo, margin }: { logo?: string; margin?: number },
): string {
  return markup`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>${views[0].title} ${views[0].number}</title><style>${styles(margin)}</style></head>
<body>${views.map((view) => sheet(view, logo))}</body>
</html>`.source;
}
