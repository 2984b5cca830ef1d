import { SCHEDULER_TIMEOUT_MS } from '../../../src/constants/scheduler';
import { isUnscheduled } from '../../../src/domain/alarm';
import { selectSoundingRings } from '../../../src/store/selectors';
import { createRandom } from '../../createRandom';
import { createFakeServices } from '../../fakes/createFakeServices';
import { settlePromises } from '../../fakes/settlePromises';
import { launchStore } from '../../launchStore';

const toIso = epochMs => new Date(epochMs).toISOString();

const formatSounds = sounds =>
  sounds
    .map(
      ({ at, alarmId, occurrenceKey, isSnooze }) =>
        `${toIso(at)} ${alarmId} ${occurrenceKey} ${isSnooze ? 'snooze' : 'ring'}`,
    )
    .sort();

/** The real store on the fakes, beside a model of what the user expects. */
export class Simulation {
  /** AlarmModel instances. */
  alarms = [];
  /** The running process, or `null` while the app is closed. */
  app = null;
  createdCount = 0;
  soundCount = 0;
  hasPermission = true;
  /** From the injection of a scheduler failure until `recover`. */
  isSchedulerFaulty = false;
  /** Resumes each held scheduler call. */
  resumeCallbacks = [];

  constructor(seed) {
    this.random = createRandom(seed);
    this.services = createFakeServices({ now: '2027-03-20T10:00:00Z' });
    this.clock = this.services.clock;
    this.scheduler = this.services.alarmScheduler;
    this.scheduler.system.reportsFiredEvents = this.random.pickBoolean();
  }

  async openApp() {
    this.app ??= await launchStore(this.services);
  }

  closeApp() {
    this.app?.kill();
    this.app = null;
  }

  async run(action) {
    await this.openApp();
    return this.app.run(action);
  }

  /** Ends every failure, and brings the app to the foreground, which retries. */
  async recover() {
    if (!this.isSchedulerFaulty) {
      return;
    }
    this.isSchedulerFaulty = false;
    this.scheduler.isUnreachable = false;
    this.scheduler.interceptors.clear();
    this.resumeCallbacks.splice(0).forEach(resumeCall => resumeCall());
    await settlePromises();
    await this.openApp();
    this.services.appLifecycle.setActive(true);
    await settlePromises();
  }

  /** Expects exactly `expectedSounds` to have started since the last check. */
  checkSounds(expectedSounds) {
    const sounds = this.scheduler.system.ringHistory.splice(0);
    expect(formatSounds(sounds)).toEqual(formatSounds(expectedSounds));
    this.soundCount += sounds.length;
  }

  async advanceBy(durationMs) {
    const endAt = this.clock.getNow() + durationMs;
    const expectedSounds = this.alarms.flatMap(alarm =>
      alarm.ringUntil(endAt, this.hasPermission),
    );
    await this.clock.advanceBy(durationMs);
    this.checkSounds(expectedSounds);
  }

  /** Whether a held call can time out before any alarm rings. */
  canAwaitTimeout() {
    const endAt = this.clock.getNow() + 2 * SCHEDULER_TIMEOUT_MS;
    return (
      this.scheduler.system.getNextRingAt() > endAt &&
      this.alarms.every(alarm => !(alarm.findNext()?.fireAt <= endAt))
    );
  }

  /** Runs `changeClock`, which sets the time or the zone. */
  async changeClock(changeClock) {
    const scheduledKeys = this.alarms.map(
      alarm => this.hasPermission && alarm.findNext()?.occurrenceKey,
    );
    changeClock();
    const expectedSounds = this.alarms.flatMap((alarm, index) =>
      scheduledKeys[index] ? alarm.ringIfOverdue(scheduledKeys[index]) : [],
    );
    await this.clock.advanceBy(0);
    this.checkSounds(expectedSounds);
  }

  getExpectedTimes() {
    return Object.fromEntries(
      this.alarms.flatMap(alarm => {
        const next = alarm.findNext();
        return next ? [[alarm.id, toIso(next.fireAt)]] : [];
      }),
    );
  }

  listRingingIds(isSnoozed) {
    return this.alarms
      .filter(({ ring }) => ring && Boolean(ring.snoozeUntil) === isSnoozed)
      .map(({ id }) => id)
      .sort();
  }

  checkSystem(expectedTimes) {
    const { scheduler } = this;
    expect({
      times: scheduler.getScheduledTimes(),
      ringingIds: scheduler.listAlarmIds('ringing').sort(),
      snoozedIds: scheduler.listAlarmIds('snoozed').sort(),
    }).toEqual({
      times: this.hasPermission ? expectedTimes : {},
      ringingIds: this.listRingingIds(false),
      snoozedIds: this.listRingingIds(true),
    });
  }

  /** Also during a failure: each alarm is scheduled correctly, or flagged. */
  checkStoredAlarms({ alarms, status }, expectedTimes) {
    const scheduledTimes = this.scheduler.getScheduledTimes();
    const enabledAlarms = alarms.filter(alarm => alarm.enabled);
    expect(status.hasDamagedData).toBe(false);
    expect(alarms.map(({ id }) => id).sort()).toEqual(
      this.alarms.map(({ id }) => id).sort(),
    );
    expect(
      Object.fromEntries(
        enabledAlarms.map(alarm => [alarm.id, alarm.nextFireAt]),
      ),
    ).toEqual(expectedTimes);
    expect(
      enabledAlarms.filter(
        alarm =>
          !isUnscheduled(alarm) &&
          scheduledTimes[alarm.id] !== alarm.nextFireAt,
      ),
    ).toEqual([]);
  }

  checkInvariants() {
    const expectedTimes = this.getExpectedTimes();
    const state = this.app?.store.getState();
    this.checkSounds([]);
    if (state) {
      this.checkStoredAlarms(state, expectedTimes);
    }
    // The system may differ only while a call is held or the failure is shown.
    const isSystemInDoubt =
      this.isSchedulerFaulty &&
      (!state ||
        state.status.hasSchedulerError ||
        this.resumeCallbacks.length > 0);
    if (isSystemInDoubt) {
      return;
    }
    this.checkSystem(expectedTimes);
    if (state) {
      expect({
        hasSchedulerError: state.status.hasSchedulerError,
        flaggedCount: state.alarms.filter(isUnscheduled).length,
        ringingIds: selectSoundingRings(state)
          .map(ring => ring.alarmId)
          .sort(),
      }).toEqual({
        hasSchedulerError: false,
        flaggedCount: this.hasPermission
          ? 0
          : Object.keys(expectedTimes).length,
        ringingIds: this.listRingingIds(false),
      });
    }
  }
}
