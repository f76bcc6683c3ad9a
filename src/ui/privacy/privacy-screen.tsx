import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Button } from '../parts/button';
import { Page } from '../parts/page';
import { Section } from '../parts/section';
import { Type } from '../parts/type';
import { strings } from '../strings';

const GOOGLE_POLICY = 'https://policies.google.com/technologies/partner-sites';

const words = strings.privacy;

const styles = StyleSheet.create({
  summary: { paddingHorizontal: 12 },
  paragraph: { paddingHorizontal: 6, paddingVertical: 2 },
});

export function PrivacyScreen({ onBack }: { onBack?(): void }): ReactNode {
  return (
    <Page heading={words.heading} onBack={onBack}>
      <Type style={styles.summary}>{words.summary}</Type>
      {words.parts.map(({ heading, paragraphs }) => (
        <Section key={heading} heading={heading}>
          {paragraphs.map((text) => (
            <Type key={text} variant="note" selectable style={styles.paragraph}>
              {text}
            </Type>
          ))}
        </Section>
      ))}
      <Button
        kind="soft"
        label={words.googlePolicy}
        onPress={() => void Linking.openURL(GOOGLE_POLICY)}
      />
    </Page>
  );
}
