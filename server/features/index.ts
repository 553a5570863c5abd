import type { Feature } from '../services';
import { accountsFeature } from './accounts';
import { assistantFeature } from './assistant';
import { businessFeature } from './business';
import { invoicesFeature } from './invoices';
import { mediaFeature } from './media';
import { paymentsFeature } from './payments';
import { recordsFeature } from './records';
import { requestsFeature } from './requests';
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
  timeFeature,
  invoicesFeature,
  paymentsFeature,
  assistantFeature,
];
