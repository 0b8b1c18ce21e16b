import type { OutboxDraft } from '~/entity/outbox';
import type { MemberServices } from '~/services';
import type { Office } from '../fakeApi/database';
import type { FakePhone } from '../fakePhone';
import { applyFault, type NetworkFault } from '../fakePhone/faults';
import type { SeededRandom } from '../support/SeededRandom';
import { type RunningServices, startServices } from '../support/services';
import type { HttpReply, HttpRequest } from '../support/transport';
import { BalanceOracle, type Posting } from './BalanceOracle';

const NETWORK_FAULT_PROBABILITY = 0.25;
const STORAGE_FAULT_PROBABILITY = 0.08;
const NETWORK_FAULTS: NetworkFault[] = [
  'drop_request',
  'drop_response',
  'timeout',
  'bad_gateway',
  'captive_portal',
  'internal_error',
  'unavailable',
  'rate_limited',
];

export const STORAGE_ERROR = new Error('The simulated write failed');

/** What the phones of one simulation share. */
export interface Environment {
  random: SeededRandom;
  office: Office;
  postings: Posting[];
  /** By item id, the fault that every attempt to send that item meets. */
  persistentFaults: Map<string, NetworkFault>;
  hasRandomFaults: boolean;
  violations: unknown[];
}

/**
 * Runs the real services, but suspends each request and storage write before and after its
 * effect. The simulation can thus interleave the phones, or restart one, at any of those steps.
 */
export class SimulatedPhone {
  readonly oracle: BalanceOracle;
  readonly fakePhone: FakePhone;
  /** Calling one of these resumes a suspended request or write. */
  suspendedSteps: (() => void)[] = [];
  private isLaunching = false;

  constructor(
    private readonly environment: Environment,
    private app: RunningServices
  ) {
    this.oracle = new BalanceOracle(environment.postings);
    this.fakePhone = app.phone;
    app.phone.network.interceptRequests((request, proceed) =>
      this.runInSteps(() => this.sendRequest(request, proceed))
    );
    app.phone.storage.interceptWrites((_, proceed) =>
      this.isLaunching ? proceed() : this.runInSteps(() => this.writeStorage(proceed))
    );
    this.watchBalances();
  }

  getServices(): MemberServices {
    return this.app.getMemberServices();
  }

  /** If the write fails, the form stays open and the item does not count as confirmed. */
  confirmDraft(draft: OutboxDraft): void {
    const confirmation = this.getServices().outbox.enqueueItem(draft);
    confirmation.then(() => this.oracle.recordConfirmation(draft)).catch(() => undefined);
  }

  async restartApp(): Promise<void> {
    this.suspendedSteps = [];
    this.isLaunching = true;
    this.app = await startServices({ phone: this.fakePhone });
    this.isLaunching = false;
    this.watchBalances();
  }

  private watchBalances(): void {
    const services = this.getServices();
    const checkBalances = (): void => {
      try {
        this.oracle.checkBalances(services);
      } catch (violation) {
        // The sync worker would catch an error that a store listener throws.
        this.environment.violations.push(violation);
      }
    };
    services.balanceStore.subscribe(checkBalances);
    checkBalances();
  }

  private suspendStep(): Promise<void> {
    return new Promise((resolve) => this.suspendedSteps.push(resolve));
  }

  private async runInSteps<Result>(operation: () => Promise<Result>): Promise<Result> {
    await this.suspendStep();
    return operation().finally(() => this.suspendStep());
  }

  private drawFault(probability: number): boolean {
    return this.environment.hasRandomFaults && this.environment.random.drawBoolean(probability);
  }

  private writeStorage(proceed: () => Promise<void>): Promise<void> {
    return this.drawFault(STORAGE_FAULT_PROBABILITY) ? Promise.reject(STORAGE_ERROR) : proceed();
  }

  private chooseFault({ body }: HttpRequest): NetworkFault | undefined {
    const { random, persistentFaults } = this.environment;
    if (this.drawFault(NETWORK_FAULT_PROBABILITY)) return random.pickItem(NETWORK_FAULTS);
    return [...persistentFaults].find(([itemId]) => String(body).includes(itemId))?.[1];
  }

  private sendRequest(request: HttpRequest, proceed: () => Promise<HttpReply>): Promise<HttpReply> {
    const { office, postings } = this.environment;
    const priorVersion = office.lastAccountVersion;
    const fault = this.chooseFault(request);
    return (fault ? applyFault(fault, proceed) : proceed()).finally(() => {
      const newTransactions = office.transactions.slice(postings.length);
      postings.push(...newTransactions.map((transaction) => ({ transaction, priorVersion })));
    });
  }
}
