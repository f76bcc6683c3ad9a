import * as v from 'valibot';
import { SettingsSchema, type Settings } from '../model';
import { cleanText, textProblem } from '../text';
import { NOTHING, refuse, type CommandOf, type Context, type Decision } from './command';
import { newList } from './lists';

function putSettings(settings: Settings): Decision {
  if (!v.is(SettingsSchema, settings)) return refuse('badSetting');
  const problem = textProblem('Name', settings.nameA) ?? textProblem('Name', settings.nameB);
  if (problem) return refuse(problem);
  const row = { ...settings, nameA: cleanText(settings.nameA), nameB: cleanText(settings.nameB) };
  return { writes: [{ table: 'settings', row }] };
}

export function onboard(
  { nameA, nameB, listTitle }: CommandOf<'onboard'>,
  context: Context,
): Decision {
  const { settings } = context.household;
  if (settings.onboarded) return NOTHING;
  const list = newList(listTitle, context);
  const named = putSettings({ ...settings, nameA, nameB, activeListId: list.id, onboarded: true });
  if (named.refusal) return named;
  return { writes: [{ table: 'lists', id: list.id, row: list }, ...named.writes] };
}

export function editSettings({ edit }: CommandOf<'editSettings'>, context: Context): Decision {
  const { settings, lists } = context.household;
  const next = { ...settings, ...edit };
  const isSame = JSON.stringify(next) === JSON.stringify(settings);
  return isSame || !lists.has(next.activeListId) ? NOTHING : putSettings(next);
}
