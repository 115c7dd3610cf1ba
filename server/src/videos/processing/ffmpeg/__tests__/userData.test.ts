import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { tempFolder } from '../../../../../testing/temporary';
import { decodingErrors } from '../../../../../testing/videos/inspect';
import { cook, H264, picture } from '../../../../../testing/videos/recipes';
import { eraseUserData } from '../userData';

const UUID = '086f3693-b7b3-4f2c-9653-21492feee5b8';

// Around the lengths at which a message's size takes another byte.
it.each([3, 237, 238, 493])(
  'erases %d bytes of user data, and leaves a stream that decodes',
  async length => {
    const text = 'GPS'.padEnd(length, '3');
    const file = await cook(
      'mp4',
      `${picture()} -frames:v 2 ${H264} -bsf:v filter_units=remove_types=6,h264_metadata=sei_user_data=${UUID}+${text}`
    );
    const path = join(tempFolder(), 'copy.mp4');
    await writeFile(path, file);
    expect(await eraseUserData(path)).toBe(true);
    const erased = await readFile(path);
    expect([file.includes(text), erased.includes(text)]).toEqual([true, false]);
    expect(await decodingErrors(erased)).toBe('');
  }
);
