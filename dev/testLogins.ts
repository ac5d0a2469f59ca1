export const TEST_PASSWORD = 'mimoza-dev-password';

export const TEST_LOGINS = {
  admin: { id: 'leyla', firstName: 'Leyla', email: 'leyla@example.com' },
  standard: { id: 'defne', firstName: 'Defne', email: 'defne@example.com' },
  vip: { id: 'elif', firstName: 'Elif', email: 'elif@example.com' },
  /** An active standard member with no tickets, conversations or listings. */
  newcomer: { id: 'hannah', firstName: 'Hannah', email: 'hannah@example.com' },
  pending: { id: 'zeynep', firstName: 'Zeynep', email: 'zeynep@example.com' },
  suspended: { id: 'olivia', firstName: 'Olivia', email: 'olivia@example.com' },
} as const;

export type TestLoginName = keyof typeof TEST_LOGINS;
