/**
 * Every change that can be made offline. The server gives each its route, and the app queues them by name.
 * Unsent changes on devices hold these names, so renaming one needs a migration of the outbox.
 */
import type { AnswerOf, ArgsOf } from '@contracts/endpoint';
import { billingOperations } from './billing/operations';
import { businessOperations } from './business/operations';
import { crewOperations } from './crew/operations';
import { customerOperations } from './customers/operations';
import { documentOperations } from './documents/operations';
import { invoiceOperations } from './invoices/operations';
import { jobOperations } from './jobs/operations';
import { memberOperations } from './members/operations';
import { messageOperations } from './messages/operations';
import { officeNoteOperations } from './officeNotes/operations';
import { paymentOperations } from './payments/operations';
import { payrollOperations } from './payroll/operations';
import { placeOperations } from './places/operations';
import { requestOperations } from './requests/operations';
import { serviceOperations } from './services/operations';
import { timeOperations } from './time/operations';

export const OPERATIONS = {
  ...businessOperations,
  ...memberOperations,
  ...customerOperations,
  ...placeOperations,
  ...serviceOperations,
  ...requestOperations,
  ...jobOperations,
  ...officeNoteOperations,
  ...timeOperations,
  ...invoiceOperations,
  ...paymentOperations,
  ...documentOperations,
  ...crewOperations,
  ...messageOperations,
  ...billingOperations,
  ...payrollOperations,
};

export type OperationName = keyof typeof OPERATIONS;
export type OperationArgs<N extends OperationName> = ArgsOf<(typeof OPERATIONS)[N]['endpoint']>;
export type OperationAnswer<N extends OperationName> = AnswerOf<(typeof OPERATIONS)[N]['endpoint']>;
