import type { ReactElement } from 'react';
import type { RecorderExit } from '../../../hooks/recorder/useRecorderExit';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

export function LeaveSheet({ exit }: { exit: RecorderExit }): ReactElement {
  return (
    <Sheet
      visible={exit.isAsking}
      title='Leave without sending?'
      onClose={exit.stay}
      footer={
        <>
          <Button label='Keep for later' onPress={exit.leaveKeeping} />
          <Button
            variant='plainDanger'
            icon='trash-o'
            label='Discard video'
            onPress={exit.leaveDiscarding}
          />
        </>
      }
    >
      <AppText color='secondary'>
        You can keep this video on this device and send it later.
      </AppText>
    </Sheet>
  );
}
