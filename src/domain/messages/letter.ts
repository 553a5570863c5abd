import type { Message, Topic } from '@contracts/messages';
import type { InvoiceView } from '../invoices/view';
import type { Occasion } from '../records/operation';
import type { Steps } from '../records/steps';

/** What a mail says between its greeting and its signature. */
export interface Letter {
  subject: string;
  /** Empty ones are left out. */
  paragraphs: string[];
  /** Attached as a PDF. */
  enclosed?: InvoiceView;
}

export interface Sending extends Occasion {
  publicUrl: string;
  /** The owner has it on, and has not turned it off for this recipient. */
  wants(topic: Topic): boolean;
}

/** Checks a queued mail at the moment of sending. Null if there is nothing left to say. */
export type Compose = (message: Message, sending: Sending) => Steps<Letter | null>;
