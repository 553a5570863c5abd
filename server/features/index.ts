import type { Feature } from '../services';
import { accountsFeature } from './accounts';
import { assistantFeature } from './assistant';
import { billingFeature } from './billing';
import { businessFeature } from './business';
import { clearingFeature } from './clearing';
import { crewFeature } from './crew';
import { customersFeature } from './customers';
import { erasureFeature } from './erasure';
import { historyFeature } from './history';
import { importsFeature } from './imports';
import { invoicesFeature } from './invoices';
import { mediaFeature } from './media';
import { messagesFeature } from './messages';
import { paymentsFeature } from './payments';
import { payrollFeature } from './payroll';
import { placesFeature } from './places';
import { recordsFeature } from './records';
import { reportsFeature } from './reports';
import { requestsFeature } from './requests';
import { restoreFeature } from './restore';
import { seriesFeature } from './series';
import { siteFeature } from './site';
import { syncFeature } from './sync';
import { timeFeature } from './time';

export const FEATURES: Feature[] = [
  siteFeature,
  accountsFeature,
  businessFeature,
  recordsFeature,
  syncFeature,
  mediaFeature,
  requestsFeature,
  customersFeature,
  placesFeature,
  timeFeature,
  invoicesFeature,
  paymentsFeature,
  assistantFeature,
  seriesFeature,
  crewFeature,
  messagesFeature,
  importsFeature,
  billingFeature,
  payrollFeature,
  reportsFeature,
  historyFeature,
  erasureFeature,
  clearingFeature,
  restoreFeature,
];
