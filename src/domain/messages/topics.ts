import type { Business } from '@contracts/business';
import type { Topic } from '@contracts/messages';

export interface Recipient {
  name: string;
  email?: string | null;
  mutedMessages?: string[];
}

export const isOn = ({ messaging }: Pick<Business, 'messaging'>, topic: Topic): boolean =>
  messaging?.on?.[topic] === true;

export const isWanted = (business: Business, { email, mutedMessages }: Recipient, topic: Topic): boolean =>
  isOn(business, topic) && Boolean(email) && !mutedMessages?.includes(topic);
