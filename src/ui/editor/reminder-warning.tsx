import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../parts/button';
import { Problem } from '../parts/type';
import { useReminderObstacle } from '../shell/use-reminder-obstacle';

const styles = StyleSheet.create({ warning: { gap: 8 }, text: { paddingHorizontal: 6 } });

/** Says that a reminder cannot arrive. It is silent before the prompt, which saving brings up. */
export function ReminderWarning(): ReactNode {
  const obstacle = useReminderObstacle();
  if (obstacle?.cause !== 'notifications') return null;
  return (
    <View style={styles.warning}>
      <Problem text={obstacle.text} style={styles.text} />
      {obstacle.remedy && <Button kind="soft" {...obstacle.remedy} />}
    </View>
  );
}
