import { router } from 'expo-router';
import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { strings } from '../strings';
import { COLUMN_WIDTH, GUTTER, themed } from '../theme/theme';
import { IconButton } from './button';
import { Type } from './type';

const useStyles = themed((palette) => ({
  screen: { flex: 1, backgroundColor: palette.ground },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4, paddingVertical: 8 },
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: GUTTER, paddingTop: 4, gap: 18 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
}));

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The ground of every screen, with one column that stays readable on a tablet. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

interface PageProps {
  heading: string;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** False where the content is a list that does its own scrolling. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  onBack?(): void;
  children: ReactNode;
}

/** A screen that the list leads to. */
export function Page({
  heading,
  footer,
  scrolls = true,
  scrollRef,
  onBack = goBack,
  children,
}: PageProps): ReactNode {
  const styles = useStyles();
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon="chevron-left" label={strings.actions.back} onPress={onBack} />
        <Type variant="title" role="heading" aria-level={1} style={styles.fill}>
          {heading}
        </Type>
      </View>
      {scrolls ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.fill]}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Screen>
  );
}
