/** Stripe's objects, as far as Crewlark meets them. */
import { randomBytes } from 'node:crypto';

export const newId = (prefix: string): string => `${prefix}_${randomBytes(12).toString('hex')}`;

export const seconds = (): number => Math.floor(Date.now() / 1_000);

/** The part of a session that its maker chooses. */
export interface SessionTerms {
  amount_total: number;
  currency: string;
  client_reference_id: string | null;
  success_url: string;
  cancel_url: string | null;
  expires_at: number;
}

export interface Session extends SessionTerms {
  id: string;
  object: 'checkout.session';
  url: string | null;
  status: 'open' | 'complete' | 'expired';
  payment_status: 'paid' | 'unpaid';
  payment_intent: string | null;
  livemode: boolean;
}

export interface WebhookEndpoint {
  id: string;
  url: string;
  enabled_events: string[];
  secret: string;
}

/** Each key stands for an account of its own. */
export interface Account {
  livemode: boolean;
  endpoints: WebhookEndpoint[];
  /** By idempotency key. */
  replies: Map<string, { request: string; status: number; body: string }>;
}

export interface Checkout {
  account: Account;
  session: Session;
  productName: string;
}

export class ApiError extends Error {
  readonly status: number;
  readonly body: object;

  constructor(status: number, message: string, details?: { type?: string; code?: string; param?: string }) {
    super(message);
    this.status = status;
    this.body = { error: { type: 'invalid_request_error', message, ...details } };
  }
}
