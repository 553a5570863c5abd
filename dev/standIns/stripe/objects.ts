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
  metadata: Record<string, string>;
}

export interface Session extends SessionTerms {
  id: string;
  object: 'checkout.session';
  created: number;
  customer_details: { name: string; email: string } | null;
  url: string | null;
  status: 'open' | 'complete' | 'expired';
  payment_status: 'paid' | 'unpaid';
  payment_intent: string | null;
  livemode: boolean;
}

/** A refund or a dispute. */
export interface Reversal {
  id: string;
  created: number;
  payment_intent: string;
  amount: number;
  currency: string;
  status: 'succeeded' | 'failed' | 'needs_response';
}

export interface WebhookEndpoint {
  id: string;
  created: number;
  url: string;
  enabled_events: string[];
  secret: string;
}

/** Each key stands for an account of its own. */
export interface Account {
  livemode: boolean;
  /** Set it to have the key turned away. */
  revoked?: boolean;
  endpoints: WebhookEndpoint[];
  refunds: Reversal[];
  disputes: Reversal[];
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
