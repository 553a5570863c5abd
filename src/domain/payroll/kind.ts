import type { KindRules } from '../records/kindRules';

export const payRunRules: KindRules<'payRuns'> = {};

export const payslipRules: KindRules<'payslips'> = {};
