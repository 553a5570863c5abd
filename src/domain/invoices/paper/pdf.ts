/** An invoice laid out for pdfmake, on the server and in a browser. */
import type { Column, Content, ContentText, TDocumentDefinitions } from 'pdfmake/interfaces';
import { markSvg, palette } from '../../brand';
import { initials } from '../../text/words';
import type { InvoiceView, PartyView } from '../view';
import { MARGIN, PAPER_SIZES, qrSvg } from './page';
import { featuresOf, printable, typefacesFor } from './typefaces';

const BADGE = 48;
const LOGO_WIDTH = 110;
const GAP = 12;
const TITLE_WIDTH = 145;
const DATES_WIDTH = 190;
const SUMS_WIDTH = 270;
const QR = 72;

const rule = (width: number): Content => ({
  canvas: [{ type: 'line', x1: 0, y1: 0, x2: width, y2: 0, lineColor: palette.line }],
});

const overline = (text: string): ContentText => ({ text: text.toUpperCase(), style: 'overline' });

const party = ({ name, details }: PartyView, fontSize: number, color?: string): Content[] => [
  { text: name, bold: true, fontSize },
  ...details.map((text) => ({ text, color })),
];

const monogram = (name: string): Column => ({
  width: BADGE,
  stack: [
    { canvas: [{ type: 'rect', x: 0, y: 0, w: BADGE, h: BADGE, r: 14, color: palette.blue }] },
    {
      text: initials(name),
      bold: true,
      fontSize: 16,
      color: palette.white,
      alignment: 'center',
      relativePosition: { x: 0, y: -34.5 },
    },
  ],
});

// Columns have exact widths, since a flexible one grows to fit a long word and pushes the rest off the page.
function letterhead({ title, from, number, stamp }: InvoiceView, width: number, logo?: string): Content {
  const markWidth = logo ? LOGO_WIDTH : BADGE;
  return {
    columnGap: GAP,
    marginBottom: 16,
    columns: [
      logo ? { width: 'auto', stack: [{ image: logo, fit: [LOGO_WIDTH, 60] }] } : monogram(from.name),
      { width: width - markWidth - TITLE_WIDTH - 2 * GAP, stack: party(from, 15, palette.muted) },
      {
        alignment: 'right',
        bold: true,
        stack: [
          { text: title, fontSize: 27, lineHeight: 1, color: palette.blue },
          { text: number, fontSize: 13 },
          stamp ? { ...overline(stamp.label), fontSize: 13, color: palette[stamp.tone] } : [],
        ],
      },
    ],
  };
}

const addressee = ({ to, dates }: InvoiceView, width: number): Content => ({
  margin: [0, 18],
  columnGap: 2 * GAP,
  columns: [
    { width: width - DATES_WIDTH - 2 * GAP, stack: [overline('Billed to'), ...party(to, 13)] },
    {
      width: DATES_WIDTH,
      stack: dates.map(({ label, value }) => ({
        marginBottom: 5,
        columns: [
          { text: label, color: palette.muted },
          { text: value, alignment: 'right', bold: label === 'Due' },
        ],
      })),
    },
  ],
});

function lineTable({ headings, lines }: InvoiceView, width: number): Content {
  const figures = ['qty', 'unitPrice', 'amount'] as const;
  const widths = figures.map((name) =>
    Math.max(name === 'qty' ? 30 : 72, ...lines.map((line) => line[name].length * 6.8)),
  );
  return {
    table: {
      headerRows: 1,
      dontBreakRows: true,
      widths: [widths.reduce((rest, taken) => rest - taken - GAP, width), ...widths],
      body: [
        headings.map((title, column) => ({
          ...overline(title),
          color: palette.blue,
          marginBottom: 0,
          alignment: column ? 'right' : 'left',
        })),
        ...lines.map((line) => [
          line.description,
          ...figures.map((name) => ({ text: line[name], style: 'figure' })),
        ]),
      ],
    },
    layout: {
      vLineWidth: () => 0,
      hLineWidth: (row) => [0, 2][row] ?? 1,
      hLineColor: (row) => (row === 1 ? palette.blue : palette.line),
      paddingLeft: (column) => (column ? GAP : 0),
      paddingRight: () => 0,
      paddingTop: (row) => (row ? 7 : 0),
      paddingBottom: () => 5,
    },
  };
}

const totals = ({ sums, due, currency }: InvoiceView, width: number): Content => ({
  unbreakable: true,
  margin: [width - SUMS_WIDTH, 12, 0, 0],
  stack: [
    ...sums.map(({ label, value }) => ({
      marginBottom: 5,
      columns: [
        { text: label, color: palette.muted, width: SUMS_WIDTH / 2 },
        { text: value, style: 'figure' },
      ],
    })),
    rule(SUMS_WIDTH),
    {
      marginTop: 6,
      columns: [
        { text: `${due.label} (${currency})`, bold: true, fontSize: 12, marginTop: 8 },
        {
          text: due.value,
          style: 'figure',
          bold: true,
          fontSize: due.value.length > 12 ? 16 : 21,
          color: palette.green,
          width: 'auto',
        },
      ],
    },
  ],
});

const paragraph = (title: string, text: string): Content =>
  text ? { unbreakable: true, marginTop: 16, stack: [overline(title), text] } : [];

function linkBox({ heading, hint, url }: NonNullable<InvoiceView['link']>, width: number): Content {
  return {
    unbreakable: true,
    marginTop: 18,
    stack: [
      {
        canvas: [
          { type: 'rect', x: 0, y: 0, w: width, h: QR + 2 * GAP, r: 16, lineColor: palette['blue-edge'] },
        ],
      },
      {
        margin: [16, -QR - GAP, GAP, GAP],
        columnGap: GAP,
        columns: [
          {
            width: width - QR - 16 - 2 * GAP,
            marginTop: 8,
            stack: [
              { text: heading, bold: true, fontSize: 12 },
              { text: hint, color: palette.muted },
              { text: url, link: url, fontSize: 9.5, color: palette.blue, decoration: 'underline' },
            ],
          },
          { svg: qrSvg(url), width: QR },
        ],
      },
    ],
  };
}

const footer = (number: string, width: number, page: number, pages: number): Content => ({
  margin: [MARGIN, 10, MARGIN, 0],
  fontSize: 9.5,
  color: palette.muted,
  stack: [
    rule(width),
    {
      marginTop: 10,
      columnGap: 6,
      columns: [
        { svg: markSvg(), width: 14 },
        'Made with Crewlark',
        { text: `${number} · Page ${page} of ${pages}`, alignment: 'right' },
      ],
    },
  ],
});

/** `logo` is a data URL of a PNG or JPEG. */
export function invoiceDocument(source: InvoiceView, logo?: string): TDocumentDefinitions {
  const view = printable(source);
  const { words, figures } = typefacesFor(view);
  const width = PAPER_SIZES[view.paper].width - 2 * MARGIN;
  return {
    info: { title: `${view.title} ${view.number}`, author: view.from.name, creator: 'Crewlark' },
    language: 'en',
    pageSize: view.paper,
    pageMargins: [MARGIN, MARGIN, MARGIN, MARGIN + 20],
    defaultStyle: {
      font: words,
      fontFeatures: featuresOf(words),
      fontSize: 10.5,
      lineHeight: 1.15,
      color: palette.ink,
    },
    styles: {
      overline: { bold: true, fontSize: 9.5, characterSpacing: 0.7, color: palette.grey, marginBottom: 4 },
      // Space Mono stands lower in its line than the words beside it.
      figure: { font: figures, alignment: 'right', lineHeight: 1, marginTop: figures === words ? 0 : -1 },
    },
    content: [
      letterhead(view, width, logo),
      rule(width),
      addressee(view, width),
      lineTable(view, width),
      totals(view, width),
      paragraph('Notes', view.notes),
      paragraph('How to pay', view.paymentInstructions),
      view.link ? linkBox(view.link, width) : [],
    ],
    footer: (page, pages) => footer(view.number, width, page, pages),
  };
}
