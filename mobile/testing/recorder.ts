import { screen, waitFor } from '@testing-library/react-native';
import type { Message, Page, Thread } from '@voicemail/contract';
import type { Account } from '../../testing/scenarios';
import { press } from './app';
import { phoneCamera } from './fakes/camera';

export async function startFilming() {
  await press('Start recording');
  await waitFor(() => expect(phoneCamera.isRecording()).toBe(true));
}

/** In an open Recorder, films for a second and ends on the preview. */
export async function recordDraft() {
  await startFilming();
  await press('Stop recording');
  await screen.findByRole('button', { name: 'Retake' });
}

/** The messages of the account's one thread, once there are that many. */
export function waitForMessages(account: Account, count: number) {
  return waitFor(
    async () => {
      const threads = await account.ok<Page<Thread>>('GET', '/threads');
      expect(threads.items).toHaveLength(1);
      const { items } = await account.ok<Page<Message>>(
        'GET',
        `/threads/${threads.items[0]!.id}/messages`
      );
      expect(items).toHaveLength(count);
      return items;
    },
    { interval: 250 }
  );
}
