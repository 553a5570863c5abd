/**
 * Reads one workbook into rows of text, or reports that it unpacks to too much.
 * Plain JavaScript, since on Node 20 tsx does not reach into worker threads.
 */
const { parentPort, workerData } = require('node:worker_threads');
const { unzipSync } = require('fflate');
const readWorkbook = require('read-excel-file/universal');

const { bytes, mostUnpacked } = workerData;

/** The reader unpacks with fflate too, which never fills more than the size that an entry declares. */
function unpackedBytes() {
  let total = 0;
  unzipSync(bytes, { filter: ({ size, originalSize }) => void (total += Math.max(size, originalSize)) });
  return total;
}

function textOf(cell) {
  // A spreadsheet shows 15 figures, which hides the noise of its floats.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  if (!(cell instanceof Date)) return String(cell ?? '');
  const [day, time] = (new Date(Math.round(cell / 1000) * 1000).toJSON() ?? 'T').slice(0, -8).split('T');
  // A time without a date lies on the spreadsheet's first day, in 1899 or 1904.
  return day < '1905' ? time : time === '00:00' ? day : `${day} ${time}`;
}

async function readSheets() {
  if (unpackedBytes() > mostUnpacked) return null;
  // A row as one text is far cheaper to hand over than its cells.
  return (await readWorkbook(bytes)).map(({ sheet, data }) => ({
    name: sheet.trim(),
    rows: data.map((cells) => JSON.stringify(cells.splice(0).map(textOf))),
  }));
}

void readSheets().then((sheets) => parentPort.postMessage(sheets));
