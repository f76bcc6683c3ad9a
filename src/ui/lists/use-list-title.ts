import { useState } from 'react';
import type { Refusal } from '../../core/refusal';
import { textProblem } from '../../core/text';

interface ListTitle {
  /** For a Field. */
  field: { value: string; problem: Refusal | null; onChangeText(text: string): void };
  refuse(refusal: Refusal): void;
}

/** A list's name as it is typed. A problem shows for as long as the text has it. */
export function useListTitle(initial: string): ListTitle {
  const [value, setValue] = useState(initial);
  const [refusal, refuse] = useState<Refusal | null>(null);
  const problem = refusal ?? (value.trim() ? textProblem('ListTitle', value) : null);
  const onChangeText = (text: string): void => {
    setValue(text);
    refuse(null);
  };
  return { field: { value, problem, onChangeText }, refuse };
}
