import * as z from 'zod';
import { baseRecord, stored } from './stored';

export const cashReportSchema = baseRecord.extend({ memberId: stored.id });

export const cashReportFilters = baseRecord.pick({});

export const billingSettingsSchema = z.object({});

export const customerBillingSchema = z.object({});
