import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { TARGET, TYPE, usePalette } from '../theme/theme';
import type { DateFieldProps } from './date-field';

/** While a year is being typed it passes through 0002, 0020 and 0202. */
const YEARS = { min: '2000-01-01', max: '2199-12-31' };

const CHIP = { borderBlock: '5px solid transparent', borderRadius: '17px / 22px' };

export function DateField({
  label,
  kind,
  value,
  opensAtOnce,
  isChip,
  onChange,
  onPicked,
}: DateFieldProps): ReactNode {
  const { ink, control, raised } = usePalette();
  const input = useRef<HTMLInputElement>(null);
  // What is typed so far, for as long as it is no whole date or time.
  const [partial, setPartial] = useState<string | null>(null);
  useEffect(() => {
    if (!opensAtOnce) return;
    input.current?.focus();
    if (navigator.userActivation.isActive) input.current?.showPicker();
  }, [opensAtOnce]);

  const isTyping = useRef(false);
  const onCommit = useEffectEvent(() => isTyping.current || onPicked?.());
  useEffect(() => {
    // React's own change event also fires at each click inside a picker that is still open.
    const field = input.current;
    const listener = (): void => void onCommit();
    field?.addEventListener('change', listener);
    return () => field?.removeEventListener('change', listener);
  }, []);

  const style: CSSProperties = {
    font: `600 ${TYPE[isChip ? 'caption' : 'body'].fontSize}px -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif`,
    boxSizing: 'border-box',
    minHeight: TARGET,
    maxWidth: '100%',
    padding: '0 12px',
    border: 0,
    borderRadius: 10,
    color: ink,
    background: control,
    ...(isChip && { ...CHIP, background: `${raised} padding-box` }),
  };
  return (
    <input
      ref={input}
      type={kind}
      aria-label={label}
      required
      {...(kind === 'date' && YEARS)}
      value={partial ?? value}
      onChange={({ target }) => {
        setPartial(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onKeyDown={() => (isTyping.current = true)}
      onPointerDown={() => (isTyping.current = false)}
      onBlur={() => setPartial(null)}
      style={style}
    />
  );
}
