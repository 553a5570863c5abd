import type { ImportSubject } from '@contracts/imports';
import { customerImporter } from './customers';
import type { Importer } from './importer';
import { invoiceImporter } from './invoices';
import { scheduleImporter } from './schedules';

export const IMPORTERS: Record<ImportSubject, Importer> = {
  customers: customerImporter,
  schedules: scheduleImporter,
  invoices: invoiceImporter,
};
