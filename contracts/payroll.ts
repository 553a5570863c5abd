import * as z from 'zod';
import { baseRecord, stored } from './stored';

export const payRunSchema = baseRecord.extend({});

export const payslipSchema = baseRecord.extend({ memberId: stored.id });

export const payRunFilters = baseRecord.pick({});

export const payslipFilters = baseRecord.pick({});

export const payrollSettingsSchema = z.object({});
