/** Files to import. The samples are in the layouts of other products, and everyone in them is invented. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';

export const samplePath = (name) => path.join(__dirname, '../samples', name);
export const sample = (name) => readFileSync(samplePath(name));

export function importForm(content, name = 'list.csv') {
  const form = new FormData();
  form.append('file', new Blob([content]), name);
  return form;
}

/** Answers with the report. */
export const importFile = (owner, subject, content, options = {}) =>
  owner.post(`/imports/${subject}?${new URLSearchParams(options)}`, importForm(content));

function cellXml(value, place) {
  if (typeof value === 'number') return `<c r="${place}"><v>${value}</v></c>`;
  if (typeof value === 'object') return `<c r="${place}" s="1"><v>${value.days}</v></c>`;
  return `<c r="${place}" t="inlineStr"><is><t>${value.replaceAll('&', '&amp;')}</t></is></c>`;
}

/** An XLSX file from `{sheet: rows}`. A cell is text, a number, or `{days}` for a date or a time. */
export function workbook(sheets) {
  const each = (xml) => Object.keys(sheets).map(xml).join('');
  const relation = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${relation}"><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="r${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, n) => `<Relationship Id="r${n}" Type="${relation}/worksheet" Target="worksheets/${n}.xml"/>`)}</Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
  };
  Object.values(sheets).forEach((rows, n) => {
    const lines = rows.map(
      (cells, row) =>
        `<row r="${row + 1}">${cells.map((cell, column) => cellXml(cell, String.fromCharCode(65 + column) + (row + 1))).join('')}</row>`,
    );
    parts[`xl/worksheets/${n}.xml`] = `<worksheet><sheetData>${lines.join('')}</sheetData></worksheet>`;
  });
  const files = Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}
