import type { Feature } from '../../services';

export const messagesFeature: Feature = {};
