/** What the user does. Each command acts on the app and on the model alike. */
import { ALL_WEEKDAYS } from '../../../src/constants/time';
import { alarmDeleted, pinToggled } from '../../../src/store/slices/alarms';
import { saveAlarm, setAlarmEnabled } from '../../../src/store/thunks/alarms';
import {
  pauseAlarms,
  skipNextRing,
} from '../../../src/store/thunks/exclusions';
import { snoozeRing, stopRing } from '../../../src/store/thunks/rings';
import { createUuid } from '../../createAlarm';
import { settlePromises } from '../../fakes/settlePromises';
import { createFields } from '../../launchStore';
import { readLocalDate, shiftDate } from '../../recurrenceOracle';
import { AlarmModel } from './AlarmModel';

const MAX_ALARM_COUNT = 6;
// Few times, so that rings coincide and fall on midnight and DST transitions.
const HOURS = [0, 2, 2, 7, 7, 23];
const MINUTES = [0, 0, 5, 30, 59];

const pickDate = ({ random, clock }, minDayCount, maxDayCount) =>
  shiftDate(
    readLocalDate(clock.getNow(), clock.timeZoneId),
    random.pickInteger(minDayCount, maxDayCount),
  );

const pickSchedule = simulation => {
  const { pickBoolean, pickInteger, pickItem } = simulation.random;
  const weekday = pickItem(ALL_WEEKDAYS);
  const weekdays = ALL_WEEKDAYS.filter(day => day === weekday || pickBoolean());
  const interval = {
    mode: 'interval',
    every: pickInteger(1, 5),
    startDate: pickDate(simulation, -40, 5),
  };
  const rule = pickItem([
    { mode: 'once', date: pickDate(simulation, 1, 3) },
    { mode: 'once', date: pickDate(simulation, 1, 90) },
    { mode: 'weekly', weekdays: ALL_WEEKDAYS },
    { mode: 'weekly', weekdays },
    { ...interval, unit: 'day' },
    { ...interval, unit: 'week', weekdays },
    {
      mode: 'monthly',
      monthlyKind: 'dayOfMonth',
      dayOfMonth: pickItem([1, 15, 29, 30, 31]),
    },
    {
      mode: 'monthly',
      monthlyKind: 'nthWeekday',
      nth: pickItem([1, 2, 3, 4, -1]),
      weekday,
    },
  ]);
  return { hour: pickItem(HOURS), minute: pickItem(MINUTES), rule };
};

/** Runs `command` on an alarm that satisfies `isEligible`, if there is one. */
const withAlarm = (isEligible, command) => async simulation => {
  const alarm = simulation.random.pickItem(
    simulation.alarms.filter(isEligible),
  );
  if (alarm) {
    await command(simulation, alarm);
  }
};

/** As `withAlarm`, with the app open before the model changes. */
const inApp = (isEligible, command) =>
  withAlarm(isEligible, async (simulation, alarm) => {
    await simulation.openApp();
    await command(simulation, alarm);
  });

const isAnyAlarm = () => true;
const isEnabled = alarm => alarm.findNext() !== null;
const isRepeating = alarm => alarm.isOn && alarm.rule.mode !== 'once';
const isRinging = alarm => alarm.ring && !alarm.ring.snoozeUntil;

const saveModel = (simulation, alarm) =>
  simulation.run(saveAlarm(alarm.id, createFields({ ...alarm })));

export const EDIT_COMMANDS = {
  createAlarm: async simulation => {
    if (simulation.alarms.length < MAX_ALARM_COUNT) {
      const fields = {
        ...pickSchedule(simulation),
        snoozeMinutes: simulation.random.pickInteger(1, 30),
      };
      const id = createUuid(++simulation.createdCount);
      const alarm = new AlarmModel(id, fields, simulation.clock);
      simulation.alarms.push(alarm);
      await saveModel(simulation, alarm);
    }
  },
  rescheduleAlarm: inApp(isAnyAlarm, async (simulation, alarm) => {
    const schedule = pickSchedule(simulation);
    if (isRepeating(alarm) && simulation.random.pickBoolean()) {
      schedule.rule = alarm.rule;
    }
    if (schedule.hour !== alarm.hour || schedule.minute !== alarm.minute) {
      alarm.reschedule(schedule);
      await saveModel(simulation, alarm);
    }
  }),
  renameAlarm: inApp(isEnabled, (simulation, alarm) => {
    alarm.label = `Label ${++simulation.createdCount}`;
    alarm.ring = null;
    return saveModel(simulation, alarm);
  }),
  toggleAlarm: inApp(isAnyAlarm, (simulation, alarm) => {
    const enabled = !isEnabled(alarm);
    if (enabled) {
      alarm.switchOn();
    } else {
      alarm.switchOff();
    }
    return simulation.run(setAlarmEnabled(alarm.id, enabled));
  }),
  pinAlarm: inApp(isAnyAlarm, (simulation, alarm) =>
    simulation.run(pinToggled(alarm.id)),
  ),
  deleteAlarm: inApp(isAnyAlarm, (simulation, alarm) => {
    simulation.alarms = simulation.alarms.filter(item => item !== alarm);
    return simulation.run(alarmDeleted(alarm.id));
  }),
  skipRing: inApp(isRepeating, (simulation, alarm) => {
    const date = alarm.findNext().occurrenceKey.slice(0, 10);
    alarm.exclude({ kind: 'skip', startDate: date, endDate: date });
    return simulation.run(skipNextRing(alarm.id));
  }),
  pauseAlarm: inApp(
    // The app merges pauses, which the model does not.
    alarm =>
      isRepeating(alarm) &&
      !alarm.excludedRanges.some(range => range.kind === 'pause'),
    (simulation, alarm) => {
      const startDate = pickDate(simulation, 0, 5);
      const endDate = shiftDate(
        startDate,
        simulation.random.pickInteger(0, 20),
      );
      alarm.exclude({ kind: 'pause', startDate, endDate });
      return simulation.run(pauseAlarms([alarm.id], { startDate, endDate }));
    },
  ),
};

/** In the app if it is open, and on the lock screen if not. */
const answerRing = async (simulation, createAction, methodName, alarmId) => {
  if (simulation.app) {
    await simulation.run(createAction(alarmId));
  } else {
    simulation.scheduler[methodName](alarmId);
  }
};

export const stopAlarm = (simulation, alarm) => {
  alarm.ring = null;
  return answerRing(simulation, stopRing, 'stop', alarm.id);
};

/** These need a working scheduler. */
export const RING_COMMANDS = {
  stopRing: withAlarm(alarm => alarm.ring, stopAlarm),
  snoozeRing: withAlarm(isRinging, (simulation, alarm) => {
    alarm.snooze();
    return answerRing(simulation, snoozeRing, 'snooze', alarm.id);
  }),
  ignoreRing: withAlarm(isRinging, (simulation, alarm) => {
    alarm.ring = null;
    simulation.scheduler.timeOut(alarm.id);
    return settlePromises();
  }),
  createByVoice: async simulation => {
    const { alarms, clock, scheduler } = simulation;
    if (alarms.length < MAX_ALARM_COUNT) {
      const { hour, minute } = pickSchedule(simulation);
      const date = pickDate(simulation, 1, 2);
      const id = scheduler.createByVoice({ hour, minute, label: '', date });
      const rule = { mode: 'once', date };
      alarms.push(
        new AlarmModel(id, { hour, minute, rule, snoozeMinutes: 9 }, clock),
      );
      await settlePromises();
    }
  },
};
