/** Each login's purchase id is its e-mail address. */
export const TEST_LOGINS = {
  free: { email: 'buyer@example.com', label: 'Free buyer' },
  premium: { email: 'collector@example.com', label: 'Premium collector' },
} as const;
