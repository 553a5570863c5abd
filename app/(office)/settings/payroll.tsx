export { PayrollSettingsForm as default } from '@/components/domain/payroll/PayrollSettingsForm';
