import type { ReactElement } from 'react';
import type { CompanyForm } from '../../../hooks/company/useCompanyForm';
import { type Channel, hasContact } from '../../../utils/companyFields';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { PhoneField } from '../common/PhoneField';
import { TextField } from '../common/TextField';
import { ToggleRow } from '../common/ToggleRow';

const CHANNELS: {
  channel: Channel;
  label: string;
  icon: IconName;
  needs: string;
}[] = [
  { channel: 'call', label: 'Call', icon: 'phone', needs: 'a business phone' },
  {
    channel: 'email',
    label: 'Email',
    icon: 'envelope',
    needs: 'an email address',
  },
  { channel: 'sms', label: 'SMS', icon: 'comment', needs: 'an SMS number' },
];

export function ChannelFields({ form }: { form: CompanyForm }): ReactElement {
  return (
    <>
      <PhoneField keepsExtension {...form.field('contactPhone')} />
      <TextField
        inputMode='email'
        autoComplete='email'
        autoCapitalize='none'
        {...form.field('contactEmail')}
      />
      <PhoneField {...form.field('smsNumber')} />
      <Card flush>
        {CHANNELS.map(({ channel, label, icon, needs }) => {
          const isPossible = hasContact(form.values, channel);
          return (
            <ToggleRow
              key={channel}
              divider
              icon={icon}
              label={label}
              hint={isPossible ? undefined : `Needs ${needs}`}
              disabled={!isPossible}
              value={isPossible && form.values[channel]}
              onChange={isOn => form.change(channel, isOn)}
            />
          );
        })}
        <ToggleRow
          disabled
          value
          icon='video-camera'
          label='Video'
          hint='Always on'
          onChange={() => {}}
        />
      </Card>
    </>
  );
}
