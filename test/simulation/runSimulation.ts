import {
  addTeller,
  createAccount,
  createOffice,
  fakeApi,
  flushPromises,
  startServices,
} from '../support';
import { SeededRandom } from '../support/SeededRandom';
import { ACTIONS, resumeStep } from './actions';
import { type Environment, SimulatedPhone } from './SimulatedPhone';

const ACTION_COUNT = 250;
const MAX_STEP_COUNT = 5_000;
const MAX_RETRY_COUNT = 50;
const MAX_BACKOFF_MS = 30_000;

interface Simulation {
  environment: Environment;
  phones: SimulatedPhone[];
}

async function createSimulation(random: SeededRandom): Promise<Simulation> {
  const owner = await createOffice();
  await createAccount(owner, { name: 'Amal', balances: { USD: 10_000 } });
  await createAccount(owner, { name: 'Ziad', balances: { USD: 10_000 } });
  const members = [owner, await addTeller(owner), await addTeller(owner)];
  const apps = await Promise.all(members.map((member) => startServices({ member })));
  await flushPromises();

  const office = fakeApi.getOffice(owner);
  const environment: Environment = {
    random,
    office,
    postings: office.transactions.map((transaction) => ({ transaction, priorVersion: 0 })),
    persistentFaults: new Map(),
    hasRandomFaults: true,
    violations: [],
  };
  return { environment, phones: apps.map((app) => new SimulatedPhone(environment, app)) };
}

async function flushAndCheckViolations({ violations }: Environment): Promise<void> {
  await flushPromises();
  if (violations.length > 0) throw violations[0];
}

async function resumeAllSteps({ environment, phones }: Simulation): Promise<void> {
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount++) {
    await flushAndCheckViolations(environment);
    const busyPhones = phones.filter(({ suspendedSteps }) => suspendedSteps.length > 0);
    if (busyPhones.length === 0) return;
    resumeStep(environment.random.pickItem(busyPhones), environment);
  }
  throw new Error(`The phones are still busy after ${MAX_STEP_COUNT} steps`);
}

/** Ends the random faults, then lets the phones finish on their own events and timers. */
async function recoverPhones(simulation: Simulation): Promise<void> {
  const { environment, phones } = simulation;
  environment.hasRandomFaults = false;
  phones.forEach(({ fakePhone }) => fakePhone.network.setConnected(true));
  await resumeAllSteps(simulation);

  for (let retryCount = 0; retryCount < MAX_RETRY_COUNT; retryCount++) {
    const { lastAccountVersion } = environment.office;
    jest.advanceTimersByTime(MAX_BACKOFF_MS);
    await resumeAllSteps(simulation);
    // A phone whose socket is waiting to reconnect sees this round's writes in the next round.
    if (environment.office.lastAccountVersion !== lastAccountVersion) continue;
    if (phones.every((phone) => !phone.getServices().syncWorker.store.getState().error)) return;
  }
  throw new Error(`A phone still fails to sync after ${MAX_RETRY_COUNT} retries`);
}

/** Needs fake timers. Rejects at the first displayed balance that is wrong. */
export async function runSimulation(seed: number): Promise<Simulation> {
  const random = new SeededRandom(seed);
  // A constant backoff jitter: libraries also call Math.random, and would shift a seeded sequence.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const simulation = await createSimulation(random);

  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex++) {
    const runAction = random.pickItem(ACTIONS);
    await runAction(random.pickItem(simulation.phones), simulation.environment);
    await flushAndCheckViolations(simulation.environment);
  }
  await recoverPhones(simulation);
  return simulation;
}
