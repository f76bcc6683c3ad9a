import { useFocusEffect } from 'expo-router';
import { Fragment, useCallback, useState, type ReactNode } from 'react';
import { Platform, View, type Role } from 'react-native';
import { Menu } from 'react-native-paper';
import { Touch } from './touch';
import { PaperTheme } from '../theme/paper-theme';
import { RADIUS, TARGET, themed, usePalette } from '../theme/theme';
import { Icon } from './icon';
import type { IconName } from './icon-paths';
import { Type } from './type';

const useStyles = themed((palette) => ({
  sheet: { borderRadius: RADIUS, paddingVertical: 6, borderWidth: 1, borderColor: palette.line },
  items: { minWidth: 190, maxWidth: 296 },
  item: {
    minHeight: TARGET,
    paddingHorizontal: 16,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  heading: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 2 },
  label: { flexGrow: 1, flexShrink: 1 },
  startsGroup: { borderTopWidth: 1, borderColor: palette.line, marginTop: 4, paddingTop: 10 },
}));

export interface MenuItem {
  label: string;
  /** For screen readers, where the label leans on a heading. */
  name?: string;
  /** Stands above this item and those that follow it. */
  heading?: string;
  icon?: IconName;
  /** Given for the items of a menu that holds one choice. */
  checked?: boolean;
  startsGroup?: boolean;
  onPress(): void;
}

interface OpenMenu {
  label: string;
  items: readonly MenuItem[];
  anchor: { x: number; y: number };
}

const CHOICE_ROLE = Platform.select({ web: 'menuitemradio', default: 'radio' }) as Role;

function PopupMenu({ label, items, anchor, onClose }: OpenMenu & { onClose(): void }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <PaperTheme>
      <Menu visible anchor={anchor} onDismiss={onClose} contentStyle={styles.sheet}>
        <View role="menu" aria-label={label} style={styles.items}>
          {items.map((item, index) => (
            <Fragment key={index}>
              {item.heading && (
                <Type
                  variant="captionStrong"
                  tone="muted"
                  aria-hidden
                  style={[styles.heading, index > 0 && styles.startsGroup]}
                >
                  {item.heading}
                </Type>
              )}
              <Touch
                aria-label={item.name}
                role={item.checked === undefined ? 'menuitem' : CHOICE_ROLE}
                aria-checked={item.checked}
                style={[styles.item, item.startsGroup && styles.startsGroup]}
                onPress={() => {
                  onClose();
                  item.onPress();
                }}
              >
                {item.icon && <Icon name={item.icon} color={palette.muted} size={20} />}
                <Type style={styles.label}>{item.label}</Type>
                {item.checked && (
                  <Icon name="check" color={palette.accent} size={20} weight={2.4} />
                )}
              </Touch>
            </Fragment>
          ))}
        </View>
      </Menu>
    </PaperTheme>
  );
}

export type ShowMenu = (from: View | null, label: string, items: readonly MenuItem[]) => void;

/** A menu that is mounted only while open: Paper's fails when the same one is reopened quickly. */
export function usePopupMenu(): [menu: ReactNode, show: ShowMenu] {
  const [open, setOpen] = useState<(OpenMenu & { from: View }) | null>(null);
  const show = useCallback<ShowMenu>((from, label, items) => {
    from?.measureInWindow((x, y, width, height) =>
      setOpen({ from, label, items, anchor: { x: x + width, y: y + height } }),
    );
  }, []);
  useFocusEffect(useCallback(() => () => setOpen(null), []));
  const onClose = (): void => {
    open?.from.focus();
    setOpen(null);
  };
  return [open && <PopupMenu {...open} onClose={onClose} />, show];
}
