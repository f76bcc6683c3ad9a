import { URL_SCHEME } from '../identity';

/** Where a widget leads. All three are the list screen. */
export const LIST_PATH = '/';
export const ADD_PATH = '/?add=1';
export const askPath = (taskId: string): string => `/?ask=${encodeURIComponent(taskId)}`;

export const linkTo = (path: string): string => `${URL_SCHEME}://${path}`;

/** The path of a link to the list screen, or null for any other link. */
export function listPathIn(link: string): string | null {
  const isList = link === linkTo(LIST_PATH) || link.startsWith(linkTo('/?'));
  return isList ? link.slice(linkTo('').length) : null;
}
