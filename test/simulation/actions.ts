import { fakeApi } from '../fakeApi';
import { findByClientId } from '../fakeApi/transactions';
import { buildAccountDraft, buildTransactionDraft, type DraftFields } from '../support/drafts';
import type { Environment, SimulatedPhone } from './SimulatedPhone';

type Action = (phone: SimulatedPhone, environment: Environment) => void | Promise<void>;

export const resumeStep: Action = ({ suspendedSteps }, { random }) => {
  const [resume] = suspendedSteps.splice(random.drawInteger(suspendedSteps.length), 1);
  resume?.();
};

const confirmTransaction: Action = (phone, { random, persistentFaults }) => {
  const { accountsById, pendingAccountItems } = phone.getServices().balanceStore.getState();
  const accounts = [...accountsById.values(), ...pendingAccountItems.map((item) => item.request)];
  const account = random.pickItem(accounts);
  const typeFields = random.pickItem<DraftFields>([
    { type: 'deposit' },
    { type: 'withdrawal' },
    { type: 'exchange', toCurrency: 'EUR', rate: '0.9' },
    { type: 'transfer', toAccount: random.pickItem(accounts.filter((other) => other !== account)) },
  ]);
  const draft = buildTransactionDraft(account, {
    ...typeFields,
    amountMinor: 100 + random.drawInteger(8_000),
    commissionType: 'percent',
    commissionValue: random.pickItem(['0', '1.5']),
  });
  if (random.drawBoolean(0.03)) {
    const fault = random.pickItem(['internal_error', 'bad_gateway'] as const);
    persistentFaults.set(draft.request.clientId, fault);
  }
  phone.confirmDraft(draft);
};

const retryFailedItem: Action = (phone, { office }) => {
  const { items } = phone.getServices().outbox.store.getState();
  const item = items.find(({ id, failure }) => failure && !findByClientId(office, id));
  if (item) phone.confirmDraft(item);
};

const WEIGHTED_ACTIONS: [weight: number, action: Action][] = [
  [164, resumeStep],
  [8, confirmTransaction],
  [1, (phone) => phone.confirmDraft(buildAccountDraft())],
  [4, retryFailedItem],
  [3, (phone) => phone.restartApp()],
  [4, ({ fakePhone }, { random }) => fakePhone.network.setConnected(random.drawBoolean(0.75))],
  [1, () => fakeApi.expireAccessTokens()],
  [15, (_, { random }) => jest.advanceTimersByTime(random.drawInteger(8_000))],
];

/** Holds each action as many times as its weight. */
export const ACTIONS = WEIGHTED_ACTIONS.flatMap(([weight, action]) =>
  Array<Action>(weight).fill(action)
);
