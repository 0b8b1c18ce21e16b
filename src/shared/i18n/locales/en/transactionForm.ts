export const transactionForm = {} as const;
