import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import type { Refusal } from '../../core/refusal';
import { textProblem } from '../../core/text';
import { Button } from '../parts/button';
import { Icon } from '../parts/icon';
import { NameField } from '../parts/name-field';
import { Screen } from '../parts/page';
import { Section } from '../parts/section';
import { Type } from '../parts/type';
import { useEngine } from '../shell/context';
import { strings } from '../strings';
import { usePalette } from '../theme/theme';
import { Emblem } from './emblem';

const words = strings.onboarding;

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: 20, gap: 20 },
  welcome: { gap: 8, paddingHorizontal: 4 },
  privacy: { flexDirection: 'row', gap: 10, paddingHorizontal: 4 },
  privacyText: { flex: 1 },
});

export function OnboardingScreen(): ReactNode {
  const { dispatch } = useEngine();
  const [nameA, setNameA] = useState('');
  const [nameB, setNameB] = useState('');
  const [wasRefused, setRefused] = useState(false);
  const partner = useRef<TextInput>(null);

  const finish = (): void =>
    setRefused(
      !!dispatch({ type: 'onboard', nameA, nameB, listTitle: strings.firstListTitle }).refusal,
    );
  const problemOf = (name: string): Refusal | null =>
    wasRefused || name.trim() ? textProblem('Name', name) : null;

  return (
    <Screen>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.welcome}>
          <Emblem />
          <Type variant="display" role="heading" aria-level={1}>
            {words.heading}
          </Type>
          <Type tone="muted">{words.intro}</Type>
        </View>
        <Section>
          <NameField
            person="A"
            value={nameA}
            problem={problemOf(nameA)}
            enterKeyHint="next"
            onChangeText={setNameA}
            onSubmit={() => partner.current?.focus()}
          />
          <NameField
            ref={partner}
            person="B"
            value={nameB}
            problem={problemOf(nameB)}
            onChangeText={setNameB}
            onSubmit={finish}
          />
        </Section>
        <Button kind="primary" label={words.continue} onPress={finish} />
        <View style={styles.privacy}>
          <Icon name="lock" size={20} color={usePalette().muted} />
          <Type variant="note" tone="muted" style={styles.privacyText}>
            {words.privacy}
          </Type>
        </View>
      </ScrollView>
    </Screen>
  );
}
