import * as v from 'valibot';
import { expect, test } from 'vitest';
import { at, Home, weekly } from '../../tests/support/home';
import { Format1TaskSchema } from './format-1';
import { EventSchema, SettingsSchema } from './model';

/** A household on Wednesday 6 January, with one task as the first release stored it. */
function upgradedHome(fields) {
  const home = new Home();
  const old = { id: 'old', listId: home.listId, title: 'Bins', assignee: 'A', seq: 2, ...fields };
  const row = v.parse(Format1TaskSchema, { ...old, createdAt: at('2027-01-01 09:00') });
  home.household.apply({ table: 'tasks', id: 'old', row });
  return home;
}

test('Thursday’s bins, ticked early today, are done today, and an untick gives Sam his turn back', () => {
  const tick = { at: at('2027-01-06 08:00'), day: '2027-01-07', backOn: '2027-01-14' };
  const home = upgradedHome({ repeat: weekly([4]), dueDate: '2027-01-07', takeTurns: true, tick });
  expect(home.section('old')).toBe('done');
  expect(home.task('old')).toMatchObject({ dueDate: '2027-01-14', assignee: 'B' });
  home.untick('old');
  expect(home.task('old')).toMatchObject({ dueDate: '2027-01-07', assignee: 'A', tick: null });
});

test('Tuesday’s bins, ticked this morning from last night’s reminder, were done yesterday', () => {
  const tick = { at: at('2027-01-06 07:00'), day: '2027-01-05', backOn: '2027-01-12' };
  const home = upgradedHome({ repeat: weekly([2]), dueDate: '2027-01-05', tick });
  expect(home.section('old')).toBe('comingUp');
  expect(home.task('old')).toMatchObject({ assignee: 'A', tick: { day: '2027-01-05' } });
});

test.each([null, '2027-01-05'])('a ticked one-off that is due %s stays a one-off', (dueDate) => {
  const home = upgradedHome({ dueDate, tick: { at: at('2027-01-05 09:00'), day: '2027-01-05' } });
  expect(home.task('old')).toMatchObject({ dueDate, repeat: null, tick: { by: 'A', was: null } });
});

test('old events are not taken for repeats, and Coming up starts unfolded', () => {
  const event = { id: 'e', taskId: 't', listId: 'l', title: 'milk', assignee: 'A', completedAt: 1 };
  const { comingUpFolded: _folded, ...settings } = new Home().household.settings;
  expect(v.parse(EventSchema, event)).toEqual({ ...event, repeats: false });
  expect(v.parse(SettingsSchema, settings)).toEqual({ ...settings, comingUpFolded: false });
});
