const MIB = 1024 * 1024;

export const LIMITS = {
  jsonBytes: MIB,
  photoBytes: 10 * MIB,
  photoPixels: 120_000_000,
  documentBytes: 25 * MIB,
  importBytes: 10 * MIB,
  importRows: 50_000,
  requestPhotos: 6,
  jobPhotos: 100,
  nameLength: 200,
  addressLength: 500,
  notesLength: 5_000,
  invoiceLines: 200,
  serviceTypes: 100,
  assignees: 100,
  jobDays: 366,
  amountMinor: 99_999_999_999,
  defaultPage: 100,
  largestPage: 1_000,
} as const;
