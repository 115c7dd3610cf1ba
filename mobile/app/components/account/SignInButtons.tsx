import { type ReactElement, useState } from 'react';
import {
  type SignInOptions,
  useSignIn,
} from '../../../hooks/account/useSignIn';
import { describeFailure, Unreachable } from '../../../utils/failures';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Spinner } from '../common/Spinner';
import { TextField } from '../common/TextField';
import { EmbeddedBrowserNotice } from '../directory/EmbeddedBrowserNotice';
import { OperatorLinks } from './OperatorLinks';

/** `reason` says why we ask for a sign-in. */
export function SignInButtons({ reason }: { reason?: string }): ReactElement {
  const options = useSignIn();
  return (
    <>
      {options.embeddedBrowser && (
        <EmbeddedBrowserNotice browser={options.embeddedBrowser} />
      )}
      {!!reason && (
        <AppText variant='detail' color='secondary' centered>
          {reason}
        </AppText>
      )}
      <SignInChoices {...options} />
      <OperatorLinks />
    </>
  );
}

function SignInChoices({
  server,
  departure,
  embeddedBrowser,
  withGoogle,
  asTestUser,
  busyChoice,
  error,
}: SignInOptions): ReactElement {
  const [pairingCode, setPairingCode] = useState('');

  if (!server.data) {
    if (server.isFetching) return <Spinner large label='Connecting' />;
    return (
      <>
        <Notice
          tone='danger'
          message={describeFailure(server.error ?? new Unreachable())}
        />
        <Button icon='refresh' label='Try again' onPress={server.refetch} />
      </>
    );
  }

  const { localMode, pairingRequired } = server.data;
  const progressOf = (
    choice: typeof busyChoice
  ): { busy: boolean; disabled: boolean } => ({
    busy: busyChoice === choice,
    disabled: busyChoice !== undefined && busyChoice !== choice,
  });
  return (
    <>
      {!!error && <Notice tone='danger' message={describeFailure(error)} />}
      {!error && departure === 'refused' && (
        <Notice message='Your sign-in has ended. Sign in again to pick up where you left off.' />
      )}
      {!error && departure === 'deleted' && (
        <Notice tone='success' message='Your account has been deleted.' />
      )}
      {!error && departure === 'renewing' && (
        <Notice message='Sign in again, and we will get your email address from Google.' />
      )}
      {pairingRequired && (
        <TextField
          label='Pairing code'
          hint='The server printed it when it started.'
          inputMode='numeric'
          autoComplete='one-time-code'
          value={pairingCode}
          onChangeText={setPairingCode}
        />
      )}
      {localMode ? (
        <>
          <Button
            icon='user'
            label='Continue as Test Customer'
            onPress={() => asTestUser('customer', pairingCode)}
            {...progressOf('customer')}
          />
          <Button
            variant='secondary'
            icon='briefcase'
            label='Continue as Test Business'
            onPress={() => asTestUser('business', pairingCode)}
            {...progressOf('business')}
          />
        </>
      ) : withGoogle ? (
        <Button
          variant={embeddedBrowser ? 'secondary' : 'primary'}
          icon='google'
          label='Sign in with Google'
          onPress={withGoogle}
          {...progressOf('google')}
        />
      ) : (
        <Notice
          tone='warning'
          message="Google sign-in hasn't been set up for this app. Contact whoever runs this service."
        />
      )}
      <AppText variant='detail' color='secondary' centered>
        {localMode
          ? 'Local mode: test accounts stand in for Google sign-in.'
          : 'Free for customers. Available in the United States.'}
      </AppText>
    </>
  );
}
