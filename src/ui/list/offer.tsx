import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../parts/button';
import { Icon } from '../parts/icon';
import type { IconName } from '../parts/icon-paths';
import { Type } from '../parts/type';
import { themed, usePalette } from '../theme/theme';

const useStyles = themed((palette) => ({
  offer: {
    minHeight: 52,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.accentSoft,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 14,
    paddingRight: 0,
    gap: 16,
  },
  text: { flexShrink: 1 },
}));

interface OfferProps {
  icon: IconName;
  text: string;
  action?: { label: string; onPress(): void };
}

/** A tinted line in the list that says how things stand, with the one thing to do about it. */
export function Offer({ icon, text, action }: OfferProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.offer}>
      <View style={styles.words}>
        <Icon name={icon} color={usePalette().accent} weight={2.2} />
        <Type variant="label" style={styles.text}>
          {text}
        </Type>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}
