import { approvalOperations } from './approvals';
import { clockOperations } from './clock';
import { correctionOperations } from './corrections';

export const timeOperations = { ...clockOperations, ...correctionOperations, ...approvalOperations };
