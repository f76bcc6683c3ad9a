import { memo, type ReactNode } from 'react';
import { dayLabel } from '../../core/date-labels';
import { useOverview, useSurroundings } from '../shell/household';
import { useAct } from '../shell/notices';
import { strings } from '../strings';
import { Offer } from './offer';

const words = strings.away;

/** Heads the list for as long as the household is away. */
export const AwayOffer = memo(function AwayOffer(): ReactNode {
  const act = useAct();
  const until = useOverview(({ awayUntil }) => awayUntil);
  const { now, locale } = useSurroundings();
  if (!until) return null;
  const onPress = (): void => void act({ type: 'comeBack' }, words.cameBack);
  return (
    <Offer
      icon="suitcase"
      text={words.until(dayLabel(until, now.day, locale, 'inSentence'))}
      action={{ label: words.comeBack, onPress }}
    />
  );
});
