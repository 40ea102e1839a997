import { RetryTimer } from "../../src/services/sync/RetryTimer";
import { Random } from "./Random";
import { Simulation } from "./Simulation";
import { SimulationBackend } from "./SimulationBackend";
import { formatStatistics } from "./statistics";

const START_TIME_MS = Date.parse("2026-03-10T09:00:00Z");

function readPositiveInteger(name: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text))
    throw new Error(`${name}=${text}; expected a positive integer`);
  return Number(text);
}

const firstSeed = readPositiveInteger(
  "SIMULATION_SEED",
  process.env.SIMULATION_SEED ?? "1",
);
const runCount = readPositiveInteger(
  "SIMULATION_RUN_COUNT",
  process.env.SIMULATION_RUN_COUNT ??
    (process.env.SIMULATION_SEED ? "1" : "30"),
);
const seeds = Array.from({ length: runCount }, (_, index) => firstSeed + index);
const backend = new SimulationBackend();

const { scheduleRetry } = RetryTimer.prototype;

/** Seeds `Math.random` for retries only, because libraries call it unpredictably often. */
function seedRetryJitter(random: Random): void {
  RetryTimer.prototype.scheduleRetry = function () {
    const mathRandom = jest
      .spyOn(Math, "random")
      .mockImplementation(random.generateFraction);
    scheduleRetry.call(this);
    mathRandom.mockRestore();
  };
}

beforeAll(() => backend.start());

afterAll(async () => {
  await backend.stop();
  process.stdout.write(formatStatistics());
});

beforeEach(() => {
  jest.clearAllTimers();
  jest.setSystemTime(START_TIME_MS);
});

test.each(seeds)(
  "every invariant holds with SIMULATION_SEED=%i",
  async (seed) => {
    const random = new Random(seed);
    seedRetryJitter(random);

    await new Simulation(backend, random).run();
  },
);
