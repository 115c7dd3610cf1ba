import type { Greeting } from '@voicemail/contract';
import type { ComponentProps } from 'react';
import {
  type Naming,
  useEditGreetingForm,
} from '../../../hooks/greetings/useGreetingForm';
import { confirm } from '../../../utils/confirm';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import type { Sheet } from '../common/Sheet';
import { GreetingFields } from './GreetingFields';

/** What a sheet shows to change a greeting's name and prompt. */
export function useEditGreetingSheet(
  greeting: Greeting,
  naming: Naming,
  serviceType: string,
  onClose: () => void
): ComponentProps<typeof Sheet> {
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

  return {
    visible: true,
    title: 'Edit greeting',
    onClose: () => void leave(),
    onSubmit: form.save,
    footer: (
      <>
        {!!form.failure && <Notice tone='danger' message={form.failure} />}
        <Button label='Save' busy={form.isSaving} onPress={form.save} />
      </>
    ),
    children: <GreetingFields form={form} serviceType={serviceType} />,
  };
}
