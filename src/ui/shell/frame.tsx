import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, useColorScheme, View } from 'react-native';
// As Portal.Host, it would load Paper's themes.
import PortalHost from 'react-native-paper/lib/module/components/Portal/PortalHost';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PALETTES } from '../../core/palette';
import { SchemeContext } from '../theme/theme';

const FILL = { flex: 1 };

/** The theme, and the room that is clear of the system's bars and the keyboard. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={scheme}>
      <StatusBar style="auto" />
      <View role="main" style={[FILL, { backgroundColor: PALETTES[scheme].ground }]}>
        <PortalHost>
          <SafeAreaView style={FILL}>
            {/* Inside the safe area, so that the home bar's room counts towards the keyboard's.
                  Android is edge to edge, so there too the keyboard covers the window. */}
            <KeyboardAvoidingView behavior="padding" style={FILL}>
              {children}
            </KeyboardAvoidingView>
          </SafeAreaView>
        </PortalHost>
      </View>
    </SchemeContext>
  );
}
