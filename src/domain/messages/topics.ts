import type { Business } from '@contracts/business';
import type { Topic } from '@contracts/messages';

export const isOn = ({ messaging }: Pick<Business, 'messaging'>, topic: Topic): boolean =>
  messaging?.on?.[topic] === true;
