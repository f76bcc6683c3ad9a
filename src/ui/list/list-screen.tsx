import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { APP_NAME } from '../../core/identity';
import { Button } from '../parts/button';
import { Message } from '../parts/message';
import { Screen } from '../parts/page';
import { QuickChoices } from '../set-up/quick-choices';
import { SuggestedChores } from '../set-up/suggested-chores';
import { useEngineState } from '../shell/context';
import { useTask } from '../shell/household';
import { LatestNotice } from '../shell/notices';
import { strings } from '../strings';
import { AdSlot, useFingerWatch } from './ad-slot';
import { EntryBar } from './entry-bar';
import { ListChips } from './list-chips';
import { ListMenu } from './list-menu';
import { PermissionBanner } from './permission-banner';
import { SortBar } from './sort-bar';
import { TaskList } from './task-list';
import { TickedQuestion } from './ticked-question';
import { useSettingUp } from './use-setting-up';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { flexDirection: 'row', alignItems: 'center', paddingRight: 8, paddingTop: 8 },
});

export function ListScreen(): ReactNode {
  const [fingers, touchHandlers] = useFingerWatch();
  const entry = useRef<TextInput>(null);
  const [isTyping, setTyping] = useState(false);
  const { spotlight, offer, onAdded, suggest, follow, withdraw, stopTyping } = useSettingUp();
  const isEmpty = useEngineState(({ rows }) => rows.length === 0);
  // A second list is as likely to be for shopping, so it suggests chores only when asked.
  const isOnlyList = useEngineState(({ lists }) => lists.length === 1);
  const isSuggesting = offer === 'suggestions' || (isEmpty && isOnlyList);
  // There the suggestions leave room for the words of an empty list, but not for its picture too.
  const isShort = useWindowDimensions().height < 720;
  const added = useTask((offer === 'quickChoices' && spotlight?.id) || '');
  const chosen = added?.tick ? undefined : added;

  return (
    <Screen>
      <View style={styles.fill} {...touchHandlers}>
        <View role="heading" aria-level={1} aria-label={APP_NAME} />
        <View style={styles.top}>
          <ListChips />
          <ListMenu />
        </View>
        <SortBar />
        {isEmpty ? (
          <Message icon={isSuggesting && isShort ? null : 'pencil'} text={strings.list.empty}>
            {!isSuggesting && <Button label={strings.suggestions.show} onPress={() => suggest()} />}
          </Message>
        ) : (
          <TaskList {...{ spotlight, isTyping }} chosenId={chosen?.id} onDrag={stopTyping} />
        )}
        <PermissionBanner />
        <LatestNotice isInList />
        {isSuggesting && <SuggestedChores onAdded={suggest} onFinish={withdraw} />}
        {chosen && (
          <QuickChoices
            key={chosen.id}
            task={chosen}
            onChanged={follow}
            onPicked={() => entry.current?.focus()}
          />
        )}
        <EntryBar
          input={entry}
          onAdded={onAdded}
          onTyping={setTyping}
          onNothingTyped={stopTyping}
        />
        <AdSlot fingers={fingers} />
        <TickedQuestion />
      </View>
    </Screen>
  );
}
