import type { ReactElement } from 'react';
import { useNotificationSetting } from '../../../hooks/account/useNotificationSetting';
import { useServerInfo } from '../../../hooks/common/useServerInfo';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { ToggleRow } from '../common/ToggleRow';

export function NotificationRows(): ReactElement {
  const { isOn, isBlocked, turn, sendTest } = useNotificationSetting();
  const offersTest = useServerInfo().data?.localMode === true && isOn;
  return (
    <>
      <Card flush>
        <ToggleRow
          icon='bell'
          label='Notify me of new messages'
          hint='Nothing arrives while the app is closed.'
          value={isOn}
          onChange={turn}
          divider={offersTest}
        />
        {offersTest && (
          <ListRow
            icon='flask'
            title='Send a test notification'
            onPress={sendTest}
          />
        )}
      </Card>
      {isBlocked && (
        <Notice
          tone='warning'
          message="Notifications aren't allowed. Allow them in your device's or browser's settings. New messages still show as unread."
        />
      )}
    </>
  );
}
