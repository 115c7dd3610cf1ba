import type { ReactElement } from 'react';
import {
  type MailSetting,
  useMailSetting,
} from '../../../hooks/account/useMailSetting';
import { useNotificationSetting } from '../../../hooks/account/useNotificationSetting';
import { useServerInfo } from '../../../hooks/common/useServerInfo';
import { describeFailure } from '../../../utils/failures';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { ToggleRow } from '../common/ToggleRow';

function MailRow({ mail }: { mail: MailSetting }): ReactElement {
  return mail.address ? (
    <ToggleRow
      divider
      icon='envelope'
      label='Email me about unread messages'
      hint={`To ${mail.address}. The people you write to never see it.`}
      value={mail.isOn}
      onChange={mail.turn}
    />
  ) : (
    <ListRow
      divider
      chevron
      icon='envelope'
      title='Get emails about unread messages'
      subtitle='Sign in again, so that Google can give us your address. Nothing is lost.'
      onPress={mail.signInAgain}
    />
  );
}

export function NotificationRows(): ReactElement {
  const { status, isDenied, worksWhenClosed, turn, sendTest } =
    useNotificationSetting();
  const mail = useMailSetting();
  const offersTest =
    useServerInfo().data?.localMode === true && status === 'on';
  return (
    <>
      <Card flush>
        {mail && <MailRow mail={mail} />}
        {status === 'unsupported' ? (
          <ListRow
            icon='bell-slash'
            title='This browser has no notifications'
            subtitle='On an iPhone or iPad, add this site to your Home Screen to get them. New messages still show as unread.'
          />
        ) : (
          <ToggleRow
            icon='bell'
            label='Notify me of new messages'
            hint={
              worksWhenClosed
                ? 'While the app is closed, they can come hours late.'
                : 'Only while this page is open.'
            }
            value={status === 'on'}
            onChange={turn}
            divider={offersTest}
          />
        )}
        {offersTest && (
          <ListRow
            icon='flask'
            title='Send a test notification'
            onPress={sendTest}
          />
        )}
      </Card>
      {!!mail?.error && (
        <Notice tone='danger' message={describeFailure(mail.error)} />
      )}
      {isDenied && (
        <Notice
          tone='warning'
          message="Notifications aren't allowed. Allow them in your device's or browser's settings. New messages still show as unread."
        />
      )}
    </>
  );
}
