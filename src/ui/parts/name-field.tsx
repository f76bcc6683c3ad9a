import type { ReactNode } from 'react';
import type { Person } from '../../core/model';
import { initialOf } from '../../core/people';
import type { Refusal } from '../../core/refusal';
import { cleanText } from '../../core/text';
import { strings } from '../strings';
import { Badges } from './badges';
import { usePalette } from '../theme/theme';
import { Field } from './field';
import type { WrappingInputProps } from './wrapping-input';

interface NameFieldProps extends WrappingInputProps {
  person: Person;
  value: string;
  problem: Refusal | null;
}

/** A person's name, beside the badge that it will give them. */
export function NameField({ person, ...props }: NameFieldProps): ReactNode {
  const label = person === 'A' ? strings.people.you : strings.people.partner;
  const badges = [{ person, initial: initialOf(cleanText(props.value)) }];
  return (
    <Field {...props} label={label} autoCapitalize="words" autoCorrect={false}>
      <Badges badges={badges} size={36} palette={usePalette()} />
    </Field>
  );
}
