import type { Role } from '@contracts/members';

export const ROLE_NAMES: Record<Role, string> = { staff: 'Staff', admin: 'Admin' };
