import type { ReactElement } from 'react';
import { useLeaveAccount } from '../../../hooks/account/useLeaveAccount';
import { useServerInfo } from '../../../hooks/common/useServerInfo';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Spinner } from '../common/Spinner';

export function AccountRows(): ReactElement {
  const { signOut, switchAccount, deleteAccount, isDeleting, isInDoubt } =
    useLeaveAccount();
  const isLocal = useServerInfo().data?.localMode;
  return (
    <>
      <Card flush>
        {isLocal && (
          <ListRow
            divider
            icon='exchange'
            title='Switch test account'
            subtitle='Other tabs stay signed in as they are.'
            onPress={switchAccount}
          />
        )}
        <ListRow divider icon='sign-out' title='Sign out' onPress={signOut} />
        <ListRow
          danger
          icon='trash-o'
          title='Delete account'
          disabled={isDeleting}
          trailing={isDeleting && <Spinner />}
          onPress={deleteAccount}
        />
      </Card>
      {isInDoubt && (
        <Notice
          tone='warning'
          message="The connection dropped, so we don't know yet whether your account was deleted. We'll tell you as soon as the server answers."
        />
      )}
    </>
  );
}
