import type { ReactElement } from 'react';
import { useUpdateUser } from '../../../hooks/account/useUpdateUser';
import { describeFailure } from '../../../utils/failures';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { EmptyView } from '../common/StateViews';

/** The role decides only which threads are listed, so the user may decline. */
export function RoleOffer({
  onDecline,
}: {
  onDecline: () => void;
}): ReactElement {
  const { mutate, isPending, error } = useUpdateUser();
  return (
    <>
      {error && <Notice tone='danger' message={describeFailure(error)} />}
      <EmptyView
        icon='exchange'
        title='Writing as a customer?'
        hint='Switch to see their reply under Conversations. Your own business keeps running, and you can switch back in Settings.'
      >
        <Button
          label='Switch to customer'
          busy={isPending}
          onPress={() => mutate({ role: 'caller' })}
        />
        <Button variant='plain' label='Not now' onPress={onDecline} />
      </EmptyView>
    </>
  );
}
