import { parse } from 'csv-parse/sync';

/** A CSV file's rows, by its header. */
export const rowsOf = (content): Record<string, string>[] => parse(content, { columns: true, bom: true });

export const cents = (text) => Math.round(Number(text) * 100);
