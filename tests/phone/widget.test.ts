import { readFileSync, writeFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { at, DAILY, weekly } from '../support/home';
import { BOTH, launch, newPhone, onboarded, sees, storedEvents } from './phone-test';

const openRows = async (phone) =>
  (await phone.open()).state.rows.map(({ title, tick }) => (tick ? '✓' : '') + title);
const eventTimes = (phone) => storedEvents(phone).map(({ completedAt }) => completedAt);

describe.each(BOTH)('the widget on %s', (os) => {
  test('asks for the app before onboarding', async () => {
    const phone = newPhone(os);
    await phone.open();
    expect(phone.widget().texts).toContain('Open the app to get started.');
  });

  test('acceptance check 5: a tick with the app closed reaches the app and the recap', async () => {
    const phone = await onboarded(os);
    await phone.add('milk');
    await phone.add('eggs');
    phone.kill();
    await phone.tapWidget('milk');
    expect(phone.widgetRows()).toEqual(['eggs', '✓milk']);
    phone.kill();
    expect(await openRows(phone)).toEqual(['eggs', '✓milk']);
    expect(storedEvents(phone)).toMatchObject([{ title: 'milk' }]);
  });

  test('acceptance check 6: it follows the active list, a rename and a deleted list', async () => {
    const phone = await onboarded(os);
    await phone.add('Bins');
    const [{ id: listId }] = (await phone.dispatch({ type: 'addList', title: 'Shopping' })).writes;
    await phone.add('milk');
    expect(phone.widget().texts).toEqual(['Shopping', '1', 'milk']);
    await phone.dispatch({ type: 'renameList', listId, title: 'Market' });
    expect(phone.widget().texts[0]).toBe('Market');
    await phone.dispatch({ type: 'deleteList', listId });
    expect(phone.widget().texts).toEqual(['Chores', '1', 'Bins']);
  });

  test('reopens a daily next morning and 30 days later, with the app never opened', async () => {
    const phone = await onboarded(os, '2027-01-06 21:00');
    await phone.dispatch({
      type: 'setDone',
      taskIds: [await phone.add('Dishes', { repeat: DAILY })],
      done: true,
    });
    expect(phone.widget().texts).toContain('All done.');
    for (const time of ['2027-01-07 07:00', '2027-02-06 07:00']) {
      phone.kill();
      await phone.goTo(time);
      expect(phone.widget().boxes).toMatchObject([{ label: 'Dishes, Today, Daily, not done' }]);
    }
  });

  test('dates a tick at 23:58 by the tap, however late it is handled', async () => {
    const phone = await onboarded(os, '2027-01-06 23:58');
    await phone.add('Dishes', { repeat: DAILY });
    phone.kill();
    const deliver = phone.touch(phone.widget().boxes[0]);
    if (os === 'android') await phone.goTo('2027-01-07 00:03');
    await deliver();
    await phone.goTo('2027-01-07 08:00');
    expect(await openRows(phone)).toEqual(['Dishes']);
    expect(eventTimes(phone)).toEqual([at('2027-01-06 23:58')]);
  });

  test('takes turns over three days with the app closed, for one event a day', async () => {
    const phone = await onboarded(os);
    await phone.add('Dishes', { repeat: DAILY, assignee: 'A', takeTurns: true });
    const turns = [];
    for (const day of ['07', '08', '09']) {
      phone.kill();
      await phone.goTo(`2027-01-${day} 19:00`);
      turns.push(phone.widget().texts.at(-1));
      await phone.tapWidget('Dishes');
    }
    await phone.open();
    expect([turns, storedEvents(phone).map(({ assignee }) => assignee)]).toEqual([
      ['S', 'K', 'S'],
      ['A', 'B', 'A'],
    ]);
  });

  test('counts a tap that is delivered twice once', async () => {
    const phone = await onboarded(os);
    await phone.add('milk');
    const deliver = phone.touch(phone.widget().boxes[0]);
    await deliver();
    phone.kill();
    phone.now += 60_000;
    await deliver();
    expect([await openRows(phone), storedEvents(phone).length]).toEqual([['✓milk'], 1]);
  });

  test('a double tap leaves alone the row that moved up, while quick taps on two rows both count', async () => {
    const phone = await onboarded(os);
    for (const title of ['a', 'b', 'c', 'd']) await phone.add(title);
    await phone.touch(phone.widget().boxes[0])();
    phone.now += 200;
    await phone.touch(phone.widget().boxes[0])();
    expect(phone.widgetRows()).toEqual(['b', 'c', 'd', '✓a']);

    phone.now += 1000;
    const [first, second] = phone.widget().boxes;
    await phone.touch(first)();
    phone.now += 200;
    await phone.touch(second)();
    expect(phone.widgetRows()).toEqual(['d', '✓a', '✓b', '✓c']);
  });

  test('undoes a tick whose row is hidden, at once, and a double tap on Undo undoes one', async () => {
    const phone = await onboarded(os);
    for (const title of ['a', 'b', 'c']) await phone.add(title);
    await phone.set({ hideCompleted: true });
    phone.kill();
    await phone.tapWidget('a');
    await phone.tapWidget('b');
    expect(phone.widget().undo.label).toBe('Undo: b');
    for (const _half of [1, 2]) {
      phone.now += 200;
      await phone.touch(phone.widget().undo)();
    }
    expect(phone.widgetRows()).toEqual(['b', 'c']);
    await phone.open();
    expect(storedEvents(phone)).toMatchObject([{ title: 'a' }]);
  });

  test('the circle of a repeat ticked on an earlier day opens the app at its question', async () => {
    const phone = await onboarded(os);
    const id = await phone.add('Hoover', { repeat: weekly([3]) });
    await phone.tapWidget('Hoover');
    await phone.goTo('2027-01-07 09:00');
    const [{ link, target, isDone }] = phone.widget().boxes;
    expect([link, target, isDone]).toEqual([`choresfortwo:///?ask=${id}`, undefined, true]);

    phone.launchUrl = 'choresfortwo:///settings';
    const screen = await launch(phone, 'Hide completed');
    phone.runtime.emit('url', { url: link });
    await sees(screen, 'Done early');
    expect(screen.ofType(/^RNSScreen$/)).toHaveLength(1);
  });

  test('counts what is due in another list on a later day, and opens the app from there', async () => {
    const phone = await onboarded(os);
    await phone.add('Bins', { dueDate: '2027-01-08' });
    await phone.dispatch({ type: 'addList', title: 'Shopping' });
    expect(phone.widget().texts).toEqual(['Shopping', '0', 'All done.']);
    phone.kill();
    await phone.goTo('2027-01-08 09:00');
    expect(phone.widget().controls.at(-1)).toEqual({
      label: 'Chores: 1 due',
      link: 'choresfortwo:///',
    });
  });

  test('shows whole graphemes, the 24-hour clock and overdue, and shortens only the title', async () => {
    const phone = await onboarded(os, '2027-01-06 16:00', '👩‍🌾 Jo', 'e\u0301lise');
    const title = 'long '.repeat(24).trim();
    await phone.add(title, { assignee: 'both', dueDate: '2027-01-06', dueTime: '15:00' });
    const { texts, boxes, nodes, links } = phone.widget({ colorScheme: 'dark' });
    expect(texts.slice(2)).toEqual([title, '! 15:00', '👩‍🌾', 'É']);
    expect(boxes[0].label).toBe(`${title}, 👩‍🌾 Jo and e\u0301lise, Today 15:00, overdue, not done`);
    const propsOf = (text) => JSON.stringify(nodes.find(({ props }) => props.text === text).props);
    expect(propsOf(title)).toMatch(/"maxLines":1|"lineLimit","limit":1/);
    expect(propsOf('! 15:00')).toContain('#FF948A');
    expect(links).toEqual(['choresfortwo:///?add=1']);
  });

  test('at opacity 0 has no background, and one plate behind each line', async () => {
    const phone = await onboarded(os);
    await phone.add('milk');
    await phone.set({ widgetOpacity: 0 });
    const [root] = phone.widget().nodes;
    const { children: _children, ...look } = root.props;
    expect(JSON.stringify(look)).toContain(os === 'ios' ? '#FFFFFF00' : '#00FFFFFF');
    expect(JSON.stringify(root).match(/#FFFFFFe6|#e6FFFFFF/g)).toHaveLength(2);
  });
});

describe('on iOS', () => {
  test('every size uses only views and modifiers that the Swift side draws', async () => {
    const swift = (file) => readFileSync(`node_modules/${file}`, 'utf8');
    const views = swift('expo-widgets/ios/Widgets/DynamicView.swift');
    const modifiers =
      swift('@expo/ui/ios/Modifiers/ViewModifierRegistry.swift') +
      swift('expo-widgets/ios/Widgets/WidgetModifiers.swift');
    const phone = await onboarded('ios');
    for (let count = 0; count < 20; count++)
      await phone.add('Chore', { assignee: 'both', repeat: DAILY });

    const rowCounts = [];
    for (const widgetFamily of ['systemSmall', 'systemMedium', 'systemLarge']) {
      for (const fontScale of [1, 2]) {
        const { nodes, boxes, texts } = phone.widget({
          widgetFamily,
          fontScale,
          widgetRenderingMode: 'accented',
        });
        for (const { type, props } of nodes) {
          expect(views).toContain(`case "${type}":`);
          for (const { $type } of props.modifiers ?? []) expect(modifiers).toContain(`"${$type}"`);
        }
        expect(texts.at(-1)).toBe(`+${20 - boxes.length} more`);
        rowCounts.push(boxes.length);
      }
    }
    expect(rowCounts).toEqual([3, 2, 3, 1, 6, 3]);
  });

  test('on a tinted home screen no opaque fill lies under any text', async () => {
    const phone = await onboarded('ios');
    await phone.add('Dishes', { assignee: 'both', repeat: DAILY });
    await phone.add('milk', { assignee: 'both' });
    await phone.tapWidget('Dishes');
    const fills = phone
      .widget({ widgetRenderingMode: 'accented' })
      .nodes.flatMap(({ props }) => props.modifiers ?? [])
      .filter(({ $type }) => $type === 'background')
      .map((modifier) => JSON.stringify(modifier).match(/#\w+/)[0]);
    expect(new Set(fills)).toEqual(new Set(['#00000000', '#FFFFFF20', '#FFFFFF40']));
  });

  test('a press counts though its row has since left the widget', async () => {
    const phone = await onboarded('ios');
    await phone.add('milk');
    const press = phone.touch(phone.widget().boxes[0]);
    await phone.dispatch({ type: 'addList', title: 'Other' });
    await press();
    await phone.open();
    expect(storedEvents(phone)).toHaveLength(1);
  });
});

describe('on Android', () => {
  test('a tap runs no screen, router or ad code', async () => {
    const phone = await onboarded('android');
    await phone.add('milk');
    phone.kill();
    await phone.tapWidget('milk');
    const marks = [
      'RNWidgetBackgroundTask',
      'task-row',
      'RNSScreen',
      'RNGoogleMobileAds',
      'NavigationContainer',
      'nativeFabricUIManager.',
    ];
    expect(marks.filter(phone.runtime.hasRun)).toEqual(['RNWidgetBackgroundTask']);
  });

  test('each widget is drawn for its own size and the size it is dragged to', async () => {
    const phone = await onboarded('android');
    for (let count = 0; count < 20; count++) await phone.add('Chore');
    expect(phone.widget().boxes).toHaveLength(5);
    phone.androidWidgets[0].height = 520;
    await phone.widgetTask({ ...phone.androidWidgets[0], widgetAction: 'WIDGET_RESIZED' });
    expect(phone.widget().boxes).toHaveLength(9);
  });

  test('says so when a tap cannot be saved, or the list cannot be read', async () => {
    const phone = await onboarded('android');
    await phone.add('milk');
    phone.beforeSql = () => {
      throw new Error('database or disk is full');
    };
    await phone.tapWidget('milk');
    expect(phone.widget().texts).toContain('Not saved. Open the app.');

    phone.kill();
    phone.beforeSql = undefined;
    writeFileSync(phone.databaseFile, 'garbage'.repeat(1000));
    await phone.widgetTask({ ...phone.androidWidgets[0], widgetAction: 'WIDGET_UPDATE' });
    expect(phone.widget().texts).toContain('The list could not be read. Open the app.');
  });
});
