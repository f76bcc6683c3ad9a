import { Button } from '@expo/ui/swift-ui';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import { tinted, widgetColors } from '../../core/widget/colors';
import { parseQueue } from '../../core/widget/taps';
import { widgetView } from '../../core/widget/view';
import { IosWidget } from './ios-widget';
import { press } from './press';
import { snapshotIn, type WidgetProps } from './props';
import type { Held } from './reminders';

/** For the placeholder, which has no props. */
const SMALLEST = { width: 141, height: 141 };

interface Environment extends WidgetEnvironment {
  /** The target of the button that was pressed. It comes from our patch. */
  pressed?: string;
  /** Comes with `pressed`. */
  held?: Held;
  /** The user's text size, as a multiple of the default. It comes from our patch. */
  fontScale?: number;
}

/** Runs in the widget extension, with the core bundled in by scripts/ios-layout.js. */
export default function layout(props: WidgetProps, environment: Environment): ReactElement {
  const { pressed, held, date, colorScheme = 'light', fontScale = 1 } = environment;
  // The library looks for the pressed button in a fresh drawing, which it may have left.
  if (pressed && held) {
    return <Button target={pressed} onPress={() => press(props, JSON.parse(pressed), held)} />;
  }

  const size = { ...(props.size ?? SMALLEST), fontScale };
  const { tag = 'en', queue } = props;
  const view = widgetView(snapshotIn(props), parseQueue(queue), date.getTime(), size, { tag });
  const isTinted = (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';
  const colors = widgetColors(colorScheme, view.opacity);
  return <IosWidget view={view} colors={isTinted ? tinted(colors) : colors} />;
}
