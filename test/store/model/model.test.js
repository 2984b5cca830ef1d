/**
 * Random sequences of commands, checked against the model after every step.
 * MODEL_SEED_COUNT sets the number of sequences, and MODEL_FIRST_SEED the first.
 */
import { DAY_MS } from '../../../src/constants/time';
import {
  FAILURE_COMMANDS,
  PROCESS_COMMANDS,
  TIME_COMMANDS,
} from './deviceCommands';
import { Simulation } from './Simulation';
import { EDIT_COMMANDS, RING_COMMANDS } from './userCommands';

const FIRST_SEED = Number(process.env.MODEL_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.MODEL_SEED_COUNT ?? 4);
const MIN_STEP_COUNT = 400;
const MIN_SIMULATED_MS = 2 * 365 * DAY_MS;
const REPORTED_STEP_COUNT = 15;
const TEST_TIMEOUT_MS = 60 * 1000;

const COMMANDS = {
  ...EDIT_COMMANDS,
  ...RING_COMMANDS,
  ...TIME_COMMANDS,
  ...PROCESS_COMMANDS,
  ...FAILURE_COMMANDS,
};
const WEIGHTED_COMMAND_NAMES = [
  ...Object.keys(COMMANDS),
  ...Object.keys(EDIT_COMMANDS),
  ...['createAlarm', 'waitForRing', 'snoozeRing'].flatMap(name => [name, name]),
];

const runStep = async (simulation, commandName) => {
  if (commandName in RING_COMMANDS || commandName in TIME_COMMANDS) {
    await simulation.recover();
    simulation.checkInvariants();
  }
  await COMMANDS[commandName](simulation);
  simulation.checkInvariants();
};

test.each(Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index))(
  'seed %i: no ring is lost or doubled, and only enabled alarms are scheduled',
  async seed => {
    const simulation = new Simulation(seed);
    const { clock, random } = simulation;
    const endAt = clock.getNow() + MIN_SIMULATED_MS;
    const steps = [];
    await simulation.openApp();

    while (steps.length < MIN_STEP_COUNT || clock.getNow() < endAt) {
      const commandName = random.pickItem(WEIGHTED_COMMAND_NAMES);
      const now = new Date(clock.getNow()).toISOString();
      steps.push(`${steps.length} ${now} ${clock.timeZoneId} ${commandName}`);
      await runStep(simulation, commandName).catch(error => {
        const lastSteps = steps.slice(-REPORTED_STEP_COUNT).join('\n');
        throw new Error(`Last steps:\n${lastSteps}\n\n${error.stack}`);
      });
    }

    expect(simulation.soundCount).toBeGreaterThan(0);
  },
  TEST_TIMEOUT_MS,
);
