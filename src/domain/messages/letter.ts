import type { Business } from '@contracts/business';
import type { Message, Topic } from '@contracts/messages';
import type { InvoiceView } from '../invoices/view';
import type { Occasion } from '../records/operation';
import type { Steps } from '../records/steps';

/** What a mail says between its greeting and its signature. */
export interface Letter {
  subject: string;
  /** Empty ones are left out. */
  paragraphs: string[];
  /** The greeting leaves out the recipient's name. */
  nameless?: boolean;
  /** In place of the business's own reply-to email. */
  replyTo?: string | null;
  /** Attached as a PDF. */
  enclosed?: InvoiceView;
}

export interface Setting extends Occasion {
  publicUrl: string;
}

export interface Sending extends Setting {
  /** The owner has it on, and has not turned it off for this recipient. */
  wants(topic: Topic): boolean;
}

/** Checks a queued mail at the moment of sending. Null if there is nothing left to say. */
export type Compose = (message: Message, sending: Sending) => Steps<Letter | null>;

/** Runs when a mail has gone, has been given up, or had nothing left to say. */
export type Ended = (message: Message, how: 'sent' | 'failed' | 'dropped', occasion: Occasion) => Steps<void>;

export const lines = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join('\n');

export const letterText = ({ paragraphs, nameless }: Letter, business: Business, name: string): string =>
  [nameless ? 'Hello,' : `Hello ${name},`, ...paragraphs, lines(business.name, business.phone)]
    .filter(Boolean)
    .join('\n\n');
