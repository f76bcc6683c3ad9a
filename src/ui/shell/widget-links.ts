import { router, type NativeIntent } from 'expo-router';
import { listPathIn } from '../../core/widget/paths';

/** A widget's link goes back to the list. Left to the router, it would stack a second one. */
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({ path, initial }) => {
  const target = listPathIn(path);
  if (initial || !target || !router.canDismiss()) return path;
  router.dismissTo(target);
  return null;
};
