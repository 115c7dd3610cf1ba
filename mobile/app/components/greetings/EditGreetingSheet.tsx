import type { Greeting } from '@voicemail/contract';
import type { ReactElement } from 'react';
import {
  type Naming,
  useEditGreetingForm,
} from '../../../hooks/useGreetingForm';
import { confirm } from '../../../utils/confirm';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { GreetingFields } from './GreetingFields';

interface EditGreetingSheetProps {
  greeting: Greeting;
  naming: Naming;
  serviceType: string;
  onClose: () => void;
}

export function EditGreetingSheet({
  greeting,
  naming,
  serviceType,
  onClose,
}: EditGreetingSheetProps): ReactElement {
  const form = useEditGreetingForm(greeting, naming, onClose);

  async function leave(): Promise<void> {
    const mayLeave =
      !form.isChanged ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you typed has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (mayLeave) onClose();
  }

  return (
    <Sheet
      visible
      title='Edit greeting'
      onClose={() => void leave()}
      footer={
        <>
          {!!form.failure && <Notice tone='danger' message={form.failure} />}
          <Button label='Save' busy={form.isSaving} onPress={form.save} />
        </>
      }
    >
      <GreetingFields form={form} serviceType={serviceType} />
    </Sheet>
  );
}
