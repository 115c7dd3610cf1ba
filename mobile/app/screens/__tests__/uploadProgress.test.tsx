import { statSync } from 'node:fs';
import { act, screen, waitFor } from '@testing-library/react-native';
import { generateClip } from '../../../../testing/clips';
import {
  openBusiness,
  signIn,
  startThread,
} from '../../../../testing/scenarios';
import {
  launchApp,
  openTab,
  press,
  serverForTests,
} from '../../../testing/app';
import { phoneDisk } from '../../../testing/fakes/fileSystem';
import * as uploads from '../../../testing/fakes/fileSystemLegacy';
import { phoneGallery } from '../../../testing/fakes/imagePicker';
import * as text from '../../components/common/AppText';

const server = serverForTests();
beforeEach(phoneDisk.reset);

test('upload progress redraws only its own status, in the Inbox, a thread and Greetings', async () => {
  const business = await openBusiness(server.url, {
    categories: ['Leak', 'Gutters'],
  });
  await startThread(await signIn(server.url), business);
  const path = await generateClip();
  phoneGallery.choice = { path, durationMs: 2000 };
  uploads.phoneUploads.gate = new Promise(() => {});
  const startUpload = jest.spyOn(uploads, 'createUploadTask');
  // Every row, header and list footer draws its words through this.
  const drawText = jest.spyOn(text, 'AppText');

  await launchApp(business.holder);
  await openTab('Greetings');
  await press(/^Leak/);
  await press('Upload a new video');
  await press('Save greeting');
  await screen.findByText('Sending 0%');
  await openTab('Inbox');
  await press(/Leak, Open, Video/);
  await press('Reply from the gallery');
  await press('Send');
  await waitFor(() => expect(startUpload).toHaveBeenCalledTimes(2));
  await screen.findByText('Sending 0%');

  const { size } = statSync(path);
  const advanceTo = (percent: number) =>
    act(() =>
      startUpload.mock.calls.forEach(([, , , onProgress]) =>
        onProgress!({
          totalBytesSent: Math.ceil((size * percent) / 100),
          totalBytesExpectedToSend: size,
        })
      )
    );
  // Nothing is awaited from here on, so no reply of the server can draw anything.
  advanceTo(5);
  drawText.mockClear();
  [10, 20, 30].forEach(advanceTo);

  // The tabs stay mounted beneath the thread, so all three lists are counted.
  expect(drawText.mock.calls.map(([{ children }]) => children)).toEqual(
    [10, 10, 20, 20, 30, 30].flatMap(percent => [
      `Sending ${percent}%`,
      'Save video',
      'Cancel',
    ])
  );
});
