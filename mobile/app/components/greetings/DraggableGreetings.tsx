import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type { GreetingBoard } from '../../../hooks/greetings/useGreetingSlots';
import { useLook, useThemedStyles } from '../../../hooks/common/useLook';
import { useRevealNewest } from '../../../hooks/greetings/useRevealNewest';
import { greetingsScreenStyles } from '../../../styles/GreetingsScreenStyles';
import { Icon } from '../common/Icon';
import { GreetingRow } from './GreetingRows';

interface DraggableGreetingsProps {
  board: GreetingBoard;
  onOpen: (id: string) => void;
  above: ReactNode;
  below: ReactNode;
}

/** The scrolling page around greetings that can be dragged into a new order. */
export default function DraggableGreetings({
  board: { live, used, move, rollbacks },
  onOpen,
  above,
  below,
}: DraggableGreetingsProps): ReactElement {
  const { space } = useLook();
  const styles = useThemedStyles(greetingsScreenStyles);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  useRevealNewest(scroller, used);

  const movesOf = (
    id: string,
    position: number
  ): Record<string, () => void> => ({
    ...(position > 1 && { 'Move up': () => move(id, position - 1) }),
    ...(position < live.length && {
      'Move down': () => move(id, position + 1),
    }),
  });

  return (
    <GestureHandlerRootView>
      <Animated.ScrollView
        ref={scroller}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={styles.content}
      >
        {above}
        <Sortable.Grid
          // The grid keeps a dropped order of its own until its data changes,
          // and a move that fails at once may never have reached that data.
          key={rollbacks}
          data={live}
          keyExtractor={({ greeting }) => greeting.id}
          rowGap={space.sm}
          customHandle
          hapticsEnabled
          overDrag='vertical'
          activeItemScale={1.02}
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scroller}
          onDragEnd={({ key, fromIndex, toIndex }) => {
            if (toIndex !== fromIndex) move(key, toIndex + 1);
          }}
          renderItem={({ item, index }) => (
            <GreetingRow
              slot={item}
              onOpen={onOpen}
              moves={movesOf(item.greeting.id, index + 1)}
              handle={
                <Sortable.Handle style={styles.handle}>
                  <View testID='drag-handle'>
                    <Icon name='bars' size={16} color='secondary' />
                  </View>
                </Sortable.Handle>
              }
            />
          )}
        />
        {below}
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}
