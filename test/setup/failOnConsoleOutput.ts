import { format } from 'node:util';

// A test that expects such output replaces the method with `jest.spyOn(console, …)`.
const messages: string[] = [];

for (const level of ['error', 'warn'] as const) {
  console[level] = (...values: unknown[]): void => {
    messages.push(`console.${level}: ${format(...values)}`);
  };
}

afterEach(() => {
  if (messages.length > 0) throw new Error(messages.splice(0).join('\n\n'));
});
