export const signedOut = [['/+not-found', 'There is nothing at this address']];

export const admin = [['/more', 'Timesheets']];

export const staff = [['/more', 'Sign out']];
