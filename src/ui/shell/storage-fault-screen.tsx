import type { ReactNode } from 'react';
import type { Finding, OpenError } from '../../engine/storage/open-error';
import { Button } from '../parts/button';
import { Message } from '../parts/message';
import { strings } from '../strings';
import { StartAfreshButton } from './start-afresh';

const words = strings.storage;

function describe(finding: Finding): string {
  const { findings } = words;
  if (finding.code === 'format') return findings.format(finding.found, finding.known);
  return finding.code === 'record' ? findings.record(finding.table) : findings[finding.code];
}

export function StorageFaultScreen({
  error,
  onRetry,
  onStartAfresh,
}: {
  error: OpenError;
  onRetry(): void;
  onStartAfresh(): void;
}): ReactNode {
  return (
    <Message
      icon="alert"
      heading={words.headings[error.fault]}
      text={words.advice[error.fault]}
      cause={error.finding ? describe(error.finding) : error.message}
    >
      <Button kind="primary" label={strings.actions.retry} onPress={onRetry} />
      {error.fault === 'damaged' && <StartAfreshButton onConfirm={onStartAfresh} />}
    </Message>
  );
}
