import { generateFile } from '../testing/clips';
import { signIn, uploadVideo } from '../testing/scenarios';
import { expectToPlay } from './support/clipPlayback';
import { test } from './support/fixtures';

const GENERATED: [extension: string, options: string][] = [
  ['webm', '-f lavfi -i testsrc=s=641x361 -t 1 -c:v libvpx -pix_fmt yuv420p'],
  [
    'mkv',
    '-f lavfi -i testsrc2 -f lavfi -i sine -t 1 -c:v libx264 -c:a libopus -live 1',
  ],
  [
    'mp4',
    '-f lavfi -i testsrc2 -f lavfi -i sine -t 1 -movflags frag_keyframe+empty_moov',
  ],
];

test('odd, Opus and fragmented clips play in Chromium', async ({
  page,
  product,
}) => {
  const sender = await signIn(product.url);
  await page.goto('/health');
  for (const [extension, options] of GENERATED) {
    const path = await generateFile(extension, options.split(' '));
    await test.step(extension, async () =>
      expectToPlay(page, await uploadVideo(sender, path))
    );
  }
});
