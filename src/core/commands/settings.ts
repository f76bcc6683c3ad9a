import * as v from 'valibot';
import { isSameJson } from '../json';
import { SettingsSchema, type Settings } from '../model';
import { cleanText, textProblem } from '../text';
import { NOTHING, refuse, type CommandOf, type Context, type Outcome } from './command';
import { newList } from './lists';

function putSettings(settings: Settings): Outcome {
  if (!v.is(SettingsSchema, settings)) return refuse('badSetting');
  const problem = textProblem('Name', settings.nameA) ?? textProblem('Name', settings.nameB);
  if (problem) return refuse(problem);
  const row = { ...settings, nameA: cleanText(settings.nameA), nameB: cleanText(settings.nameB) };
  return { writes: [{ table: 'settings', row }] };
}

export function onboard(
  { nameA, nameB, listTitle }: CommandOf<'onboard'>,
  context: Context,
): Outcome {
  const { settings } = context.household;
  if (settings.onboarded) return NOTHING;
  const list = newList(listTitle, context);
  const named = putSettings({ ...settings, nameA, nameB, activeListId: list.id, onboarded: true });
  if (named.refusal) return named;
  return { writes: [{ table: 'lists', id: list.id, row: list }, ...named.writes] };
}

export function editSettings({ edit }: CommandOf<'editSettings'>, context: Context): Outcome {
  const { settings, lists } = context.household;
  const next = { ...settings, ...edit };
  return isSameJson(next, settings) || !lists.has(next.activeListId) ? NOTHING : putSettings(next);
}
