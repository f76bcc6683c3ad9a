import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { KeyboardAvoidingView, useColorScheme, View } from 'react-native';
import { Portal, ThemeProvider, useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PALETTES } from '../../core/palette';
import { paperTheme } from '../theme/paper-theme';
import { SchemeContext } from '../theme/theme';

const FILL = { flex: 1 };

/** The theme, and the room that is clear of the system's bars and the keyboard. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // Paper's default, taken this way because importing it by name would load all of Paper.
  const base = useTheme();
  const theme = useMemo(() => paperTheme(base, scheme), [base, scheme]);
  return (
    <SchemeContext value={scheme}>
      <ThemeProvider theme={theme}>
        <StatusBar style="auto" />
        <View role="main" style={[FILL, { backgroundColor: PALETTES[scheme].ground }]}>
          <Portal.Host>
            <SafeAreaView style={FILL}>
              {/* Inside the safe area, so that the home bar's room counts towards the keyboard's.
                  Android is edge to edge, so there too the keyboard covers the window. */}
              <KeyboardAvoidingView behavior="padding" style={FILL}>
                {children}
              </KeyboardAvoidingView>
            </SafeAreaView>
          </Portal.Host>
        </View>
      </ThemeProvider>
    </SchemeContext>
  );
}
