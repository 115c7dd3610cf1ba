import type { Company, Greeting } from '@voicemail/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Naming } from '../../../hooks/greetings/useGreetingForm';
import { useGreetings } from '../../../hooks/greetings/useGreetings';
import type { GreetingBoard } from '../../../hooks/greetings/useGreetingSlots';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useShareLinks } from '../../../hooks/company/useShareLinks';
import { useStack } from '../../../hooks/common/useStack';
import { greetingsScreenStyles } from '../../../styles/GreetingsScreenStyles';
import { confirm } from '../../../utils/confirm';
import { greetingTitle } from '../../../utils/greetingWords';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { RoundButton } from '../common/RoundButton';
import { Sheet } from '../common/Sheet';
import { GreetingStage } from './GreetingStage';
import { useEditGreetingSheet } from './useEditGreetingSheet';

interface GreetingSheetProps {
  greeting: Greeting;
  company: Company;
  board: GreetingBoard;
  /** Whether the greeting has a link of its own that works. */
  hasLink: boolean;
  naming: Naming;
  onClose: () => void;
}

/** One greeting's preview, and everything that can be done to it. */
export function GreetingSheet({
  greeting,
  company,
  board,
  hasLink,
  naming,
  onClose,
}: GreetingSheetProps): ReactElement {
  const styles = useThemedStyles(greetingsScreenStyles);
  const navigation = useStack();
  const { shareCompany } = useShareLinks();
  const { refetch } = useGreetings();
  const { id, categoryName, hiddenUntil } = greeting;
  const title = greetingTitle(greeting);
  const [isEditing, setEditing] = useState(false);
  const editor = useEditGreetingSheet(
    greeting,
    naming,
    company.serviceType,
    onClose
  );

  function replace(source?: 'gallery'): void {
    onClose();
    navigation.navigate('Recorder', {
      purpose: 'replacement',
      greetingId: id,
      ...(source && { source }),
    });
  }

  async function remove(): Promise<void> {
    const heir = hiddenUntil ? undefined : board.hidden[0]?.greeting;
    const isSure = await confirm({
      title: categoryName
        ? `Delete "${categoryName}"?`
        : 'Delete your greeting?',
      message: [
        'Its video is erased for good. Your conversations stay.',
        heir && `Customers will see "${greetingTitle(heir)}" instead.`,
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isSure) return;
    onClose();
    board.remove(id);
  }

  // The same sheet with other content: iOS drops a modal that opens while
  // another closes.
  if (isEditing) return <Sheet {...editor} />;

  return (
    <Sheet visible flush title={title} onClose={onClose}>
      <View style={styles.preview}>
        <GreetingStage
          greeting={greeting}
          label={categoryName ? `${categoryName} greeting` : 'your greeting'}
          windowShare={0.28}
          reload={async () => (await refetch()).data}
        />
      </View>
      {board.live.length > 1 && (
        <PositionRow greeting={greeting} board={board} />
      )}
      {hiddenUntil ? (
        <ListRow
          icon='eye'
          title='Show this one instead'
          subtitle='Your current greeting is hidden in its place.'
          onPress={() => {
            onClose();
            board.move(id, 1);
          }}
        />
      ) : (
        <>
          <ListRow
            icon='pencil'
            title={naming.needsName ? 'Rename or edit prompt' : 'Edit prompt'}
            onPress={() => setEditing(true)}
          />
          <ListRow
            icon='video-camera'
            title='Record a new video'
            onPress={() => replace()}
          />
          <ListRow
            icon='picture-o'
            title='Upload a new video'
            onPress={() => replace('gallery')}
          />
          {hasLink && (
            <ListRow
              icon='share-alt'
              title="Share this category's link"
              onPress={() => void shareCompany(company, greeting)}
            />
          )}
        </>
      )}
      <ListRow
        danger
        icon='trash-o'
        title='Delete'
        onPress={() => void remove()}
      />
    </Sheet>
  );
}

function PositionRow({
  greeting: { id },
  board: { live, move },
}: Pick<GreetingSheetProps, 'greeting' | 'board'>): ReactElement {
  const styles = useThemedStyles(greetingsScreenStyles);
  const position = live.findIndex(({ greeting }) => greeting.id === id) + 1;
  return (
    <View style={styles.position}>
      <AppText role='status' aria-live='polite' style={styles.grow}>
        Position {position} of {live.length}
      </AppText>
      <RoundButton
        variant='filled'
        icon='arrow-up'
        label='Move up'
        disabled={position === 1}
        onPress={() => move(id, position - 1)}
      />
      <RoundButton
        variant='filled'
        icon='arrow-down'
        label='Move down'
        disabled={position === live.length}
        onPress={() => move(id, position + 1)}
      />
    </View>
  );
}
