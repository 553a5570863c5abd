import * as z from 'zod';
import { baseRecord } from './stored';

export const messageSchema = baseRecord.extend({});

export const messageFilters = baseRecord.pick({});

export const messageSettingsSchema = z.object({});
