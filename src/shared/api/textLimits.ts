/** Maximum lengths, in characters, that the server accepts. */
export const TEXT_LIMITS = {
  name: 200,
  phone: 50,
  idNumber: 50,
  note: 2_000,
  memo: 2_000,
  reason: 2_000,
  search: 200,
} as const;
