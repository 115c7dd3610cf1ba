import type { ReactElement } from 'react';
import { useProfileForm } from '../../../hooks/account/useProfileForm';
import { confirm } from '../../../utils/confirm';
import { describeFailure } from '../../../utils/failures';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { ProfileFields } from './ProfileFields';

const DISCARD = {
  title: 'Discard your changes?',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

export function ProfileSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { form, phoneProblem, error } = useProfileForm({ onSaved: onClose });
  const close = async (): Promise<void> => {
    if (!form.dirty || (await confirm(DISCARD))) onClose();
  };
  return (
    <Sheet
      visible
      title='Name and phone'
      onClose={close}
      onSubmit={form.submitForm}
      footer={
        <Button
          label='Save'
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ProfileFields form={form} phoneProblem={phoneProblem} />
      {!!error && <Notice tone='danger' message={describeFailure(error)} />}
    </Sheet>
  );
}
