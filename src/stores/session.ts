import type { Session } from '@/persistence/savedSession';
import type { Workspace } from '@/services/workspace';

export interface SessionState {
  /** A newcomer is signed in, and has yet to create or join a business. */
  status: 'starting' | 'signedOut' | 'newcomer' | 'member';
  session?: Session;
  /** It outlives its session, closed, so that screens on their way out can still read it. */
  workspace?: Workspace;
}
