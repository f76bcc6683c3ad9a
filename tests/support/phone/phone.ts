import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { at, newTask } from '../home';
import { IosExtension } from './ios-extension';
import { NotificationCenter } from './notification-center';
import { Runtime } from './runtime';
import { readAndroidWidget, readIosWidget } from './widget-trees';

const NOTIFICATION_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';

/** A phone as far as the app can tell: a clock, a disk, a home screen and a notification shade. */
export class Phone {
  folder = mkdtempSync(path.join(tmpdir(), 'chores-phone-'));
  extension = new IosExtension(this);
  androidWidgets = [{ widgetId: 1, width: 330, height: 330 }];
  drawn = new Map();
  /** How long Android takes to draw a widget, and the drawings under way. */
  drawMs = 0;
  drawing = Promise.resolve();
  tracking = { status: 'undetermined', answer: 'denied' };
  language = 'en-US';
  /** Set by a journey. Until then the phone is in the zone of the test's process. */
  zone = undefined;
  homeZone = process.env.TZ;
  consent = { info: { canRequestAds: false }, purposes: null, update: async () => {} };
  hour24 = true;
  reducesMotion = false;
  launchUrl = null;
  calls = [];
  errors = [];

  constructor(os, time = '2027-01-06 09:00') {
    this.os = os;
    this.notifications = new NotificationCenter(os);
    this.now = at(time);
  }

  get databaseFile() {
    return path.join(this.folder, 'SQLite/household/chores.db');
  }

  /** The running process, which is started if there is none. */
  process(isHeadless = true) {
    return (this.runtime ??= new Runtime(this, { isHeadless }));
  }

  kill() {
    this.runtime?.kill();
    this.runtime = undefined;
  }

  /** A new runtime in the same process, where expo-sqlite leaves open whatever was open. */
  replaceRuntime() {
    const { appState, databases } = this.runtime;
    if (databases.some(({ open }) => open)) this.errors.push('A restart left the database open');
    this.calls.push(['reload']);
    this.kill();
    const runtime = this.process(appState !== 'active');
    // A reload draws the screens again, if they were up.
    if (appState === 'active' && this.os === 'android') runtime.showScreens();
  }

  /** Changes `zone` or `language`. On Android, WidgetClock.java and Restart.java hear of it. */
  async change(settings) {
    Object.assign(this, settings);
    if (this.os === 'android' && this.runtime) {
      await this.runtime.headlessTask('CloseForRestart', {});
      this.replaceRuntime();
    }
    await this.wake();
  }

  dispose() {
    this.kill();
    if (this.zone) process.env.TZ = this.homeZone;
    rmSync(this.folder, { recursive: true });
  }

  /** Brings the app forward, without drawing its screens. */
  async open() {
    const runtime = this.process(false);
    const engine = await runtime.engine();
    runtime.become('active');
    await nextTurn();
    await engine.settled();
    return engine;
  }

  async dispatch(command) {
    const engine = await this.process(false).engine();
    const decision = engine.dispatch(command);
    await engine.settled();
    return decision;
  }

  onboard = (nameA = 'Sam', nameB = 'Kai') =>
    this.dispatch({ type: 'onboard', nameA, nameB, listTitle: 'Chores' });
  set = (edit) => this.dispatch({ type: 'editSettings', edit });

  async add(title, edit = {}) {
    const listId = (await this.process(false).engine()).state.settings.activeListId;
    const tasks = [newTask(title, edit)];
    return (await this.dispatch({ type: 'addTasks', listId, tasks })).taskIds[0];
  }

  /** Moves the clock. Android's midnight alarm goes off if a day has passed. */
  async goTo(time) {
    const isNewDay = new Date(this.now).toDateString() !== new Date(at(time)).toDateString();
    this.now = at(time);
    this.notifications.deliverUntil(this.now);
    if (isNewDay) await this.wake();
  }

  widgetTask = (data) => this.process().headlessTask('RNWidgetBackgroundTask', data);

  async wake() {
    if (this.os === 'android') await this.widgetTask({ widgetAction: 'WIDGET_UPDATE' });
  }

  widget(environment) {
    return this.os === 'ios'
      ? readIosWidget(this.extension.render(environment))
      : readAndroidWidget(this.drawn.get(1)[environment?.colorScheme ?? 'light']);
  }

  /** The widget's rows from the top, with ✓ before those that are ticked. */
  widgetRows = () => this.widget().boxes.map(({ title, isDone }) => (isDone ? '✓' : '') + title);

  /** A finger on a checkbox. The system delivers it when, and as often as, the result is called. */
  touch({ target }) {
    if (this.os === 'ios') return async () => this.extension.press(target);
    const clickActionData = JSON.stringify({ ...target.clickActionData, tappedAt: this.now });
    const { clickAction } = target;
    return () =>
      this.widgetTask({
        ...this.androidWidgets[0],
        widgetAction: 'WIDGET_CLICK',
        clickAction,
        clickActionData,
      });
  }

  tapWidget(title) {
    this.now += 1000;
    return this.touch(this.widget().boxes.find((box) => box.title === title))();
  }

  /** Presses a notification in the shade, or one of its actions, with no screen in view. */
  async pressNotification(id, action = 'default') {
    const { notification } = this.notifications.shade.get(id);
    const event = {
      type: action === 'default' ? 1 : 2,
      detail: { notification, pressAction: { id: action } },
    };
    this.notifications.shade.delete(id);
    if (this.os === 'android') return this.process().headlessTask(NOTIFICATION_EVENT, event);
    this.process().emit(BACKGROUND_EVENT, event);
    const engine = await this.runtime.engine();
    await nextTurn();
    await engine.settled();
  }
}
