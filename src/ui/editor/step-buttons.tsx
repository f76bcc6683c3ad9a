import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Step } from '../../core/steps';
import { Touch } from '../parts/touch';
import { Type } from '../parts/type';
import { strings } from '../strings';
import { TARGET, themed } from '../theme/theme';

const useStyles = themed((palette) => ({
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  step: {
    flexGrow: 1,
    minHeight: TARGET,
    paddingHorizontal: 8,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.accentSoft,
  },
}));

interface StepButtonsProps {
  steps: readonly Step[];
  onTake(step: Step): void;
}

export function StepButtons({ steps, onTake }: StepButtonsProps): ReactNode {
  const styles = useStyles();
  if (steps.length === 0) return null;
  return (
    <View style={styles.steps}>
      {steps.map((step) => (
        <Touch
          key={step.name}
          aria-label={step.name === 'tomorrow' ? strings.steps.tomorrowName : undefined}
          onPress={() => onTake(step)}
          style={styles.step}
        >
          <Type variant="captionStrong" tone="accent">
            {strings.steps.labels[step.name]}
          </Type>
        </Touch>
      ))}
    </View>
  );
}
