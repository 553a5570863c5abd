export const admin = [
  ['/jobs/[id]/history', /^Scheduled it for/],
  ['/invoices/[id]/history', / it for \$/],
  ['/timesheets/[id]/history', /^Reason: Forgot/],
];
