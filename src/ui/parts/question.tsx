import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { strings } from '../strings';
import { PaperTheme } from '../theme/paper-theme';
import { themed } from '../theme/theme';
import { Button } from './button';
import { Type } from './type';

const useStyles = themed((palette) => ({
  fill: { flex: 1 },
  dialog: {
    borderRadius: 20,
    width: '92%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
  },
  content: { paddingHorizontal: 20, paddingBottom: 12, gap: 12 },
  answers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
}));

interface QuestionProps {
  heading: string;
  /** The buttons that follow Cancel. */
  answers: ReactNode;
  onDismiss(): void;
  children?: ReactNode;
}

/** A dialog, shown for as long as it is mounted. The Modal keeps keyboard focus inside it. */
export function Question({ heading, answers, onDismiss, children }: QuestionProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={heading}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <PaperTheme>
            <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                <Type variant="title" role="heading" aria-level={2}>
                  {heading}
                </Type>
                {children}
                <View style={styles.answers}>
                  <Button label={strings.actions.cancel} onPress={onDismiss} />
                  {answers}
                </View>
              </ScrollView>
            </Dialog>
          </PaperTheme>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
