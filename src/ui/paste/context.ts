import type { PasteContext } from '../../core/sharing/paste';
import type { EngineState } from '../../engine/engine';

export function pasteContext({ settings, lists, rows, now, locale }: EngineState): PasteContext {
  return { names: settings, today: now.day, locale, rows, lists, listId: settings.activeListId };
}
