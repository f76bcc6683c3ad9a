import { router, type NativeIntent } from 'expo-router';
import { URL_SCHEME } from '../../core/identity';
import { ADD_PATH } from '../../core/widget/view';

/** A widget's link goes back to the list. Left to the router, it would stack a second one. */
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path, initial }) => {
  const target = ['/', ADD_PATH].find((known) => path === `${URL_SCHEME}://${known}`);
  if (initial || !target || !router.canDismiss()) return path;
  router.dismissTo(target);
  return null;
};
