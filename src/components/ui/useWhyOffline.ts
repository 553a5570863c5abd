import { useOnline } from '@/hooks/useSession';

/** The `whyNot` of a control that asks the server. */
export const useWhyOffline = (): string | false => !useOnline() && 'Needs a connection.';
