import { LIMITS, readCategoryName } from '@voicemail/contract';
import { useState, type ReactElement } from 'react';
import { useOutboxActions } from '../../../hooks/outbox/useOutbox';
import { runCommand } from '../../../hooks/outbox/useOutboxStatus';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

interface RenameSendFormProps {
  sendId: string;
  refusedName: string;
  onDone: () => void;
}

// No formik here: a company's page loads this, and has to stay light.
export function RenameSendForm({
  sendId,
  refusedName,
  onDone,
}: RenameSendFormProps): ReactElement {
  const { rename } = useOutboxActions();
  const [typed, setTyped] = useState(refusedName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { value, problem } = readCategoryName(typed);

  const submit = (): void => {
    setWasSubmitted(true);
    if (value !== undefined) runCommand(rename(sendId, value).then(onDone));
  };
  return (
    <>
      <TextField
        autoFocus
        label='Category name'
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        returnKeyType='send'
        characterLimit={LIMITS.categoryCharacters}
        error={wasSubmitted ? problem : undefined}
      />
      <Button label='Save and send' onPress={submit} />
    </>
  );
}
