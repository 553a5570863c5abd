/** Everything that reaches outside the process and its database. */
import type { Instant } from '@contracts/stored';
import type { Settings } from '../settings';
import { type Assistant, chatAssistant } from './assistant';
import { bucketStore } from './bucket';
import { type Mailer, smtpMailer } from './mail';
import { folderStore, type MediaStore, reportingOutages } from './media';
import { type Payments, stripeAccount } from './payments';

export type Clock = () => Instant;

export interface Adapters {
  clock: Clock;
  mail: Mailer;
  media: MediaStore;
  payments: Payments;
  assistant: Assistant;
}

export function createAdapters(settings: Settings): Adapters {
  return {
    clock: () => new Date().toISOString(),
    mail: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    media: reportingOutages(settings.S3_URL ? bucketStore(settings) : folderStore(settings.MEDIA_DIR!)),
    payments: (secretKey) => stripeAccount(settings.STRIPE_API_URL, secretKey),
    assistant: chatAssistant(settings),
  };
}
