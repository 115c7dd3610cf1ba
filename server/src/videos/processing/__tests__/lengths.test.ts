import { describe, expect, it } from 'vitest';
import {
  frameColors,
  probe,
  trackHash,
} from '../../../../testing/videos/inspect';
import { cook, H264, picture } from '../../../../testing/videos/recipes';
import { setStage, Upload } from '../../../../testing/videos/support';
import { unreliableFfmpeg } from '../../../../testing/videos/unreliableFfmpeg';

const ffmpeg = unreliableFfmpeg();
const stage = setStage({ env: { FFMPEG_PATH: ffmpeg.path } });

const QUIET = '-f lavfi -i anullsrc=r=8000:cl=mono';

describe('the length limit', () => {
  it.each([
    [
      'a copy with reordered frames',
      'mp4',
      `${picture('32x32')} ${QUIET} -t 300.2 ${H264}`,
    ],
    [
      'a copy from Matroska',
      'mkv',
      `${picture('32x32', 10)} -t 300.9 ${H264} -bf 0 -live 1`,
    ],
    [
      'a conversion',
      'mp4',
      `${picture('32x32', '2997/1000')} ${QUIET} -t 300.4 -c:v mpeg4`,
    ],
  ])('cuts %s that runs a hair over', async (_name, extension, options) => {
    const upload = await Upload.send(
      stage.sender,
      await cook(extension, options),
      { durationSec: 300.2 }
    );
    const played = await probe(await upload.played());
    expect((await upload.read()).durationSec).toBe(300);
    expect(played.seconds).toBeLessThanOrEqual(300);
    expect(Number(played.picture.duration)).toBeGreaterThan(299.7);
  });

  it.each([
    ['a phone', '-f lavfi -i anullsrc=r=16000:cl=mono'],
    [
      'a browser',
      '-f lavfi -i sine=d=2 -bf 0 -c:a libopus -strict -2 -movflags empty_moov',
    ],
  ])(
    'measures and cuts a full recording of %s in one pass',
    async (_, options) => {
      const file = await cook(
        'mp4',
        `${picture('32x32')} ${options} -t 300.2 ${H264}`
      );
      ffmpeg.misbehave('-itsoffset*-c*copy', 'true');
      const upload = await Upload.send(stage.sender, file);
      const { seconds } = await probe(await upload.played());
      expect(seconds).toBeLessThanOrEqual(300);
      expect(seconds).toBeGreaterThan(299.75);
      expect(ffmpeg.victims()).toHaveLength(1);
    }
  );

  it('keeps every frame of a clip that just fits, and states no length', async () => {
    const file = await cook(
      'mkv',
      `${picture('32x32', 25)} -t 300 ${H264} -live 1`
    );
    const played = await (await Upload.send(stage.sender, file)).played();
    expect(await trackHash(played, 'v')).toBe(await trackHash(file, 'v'));
  });

  it.each([
    ['301 s', '5:01', 'mp4', `${picture('32x32', 1)} -t 301 ${H264}`],
    ['six minutes', '6:00', 'mp4', `${picture('32x32', 1)} -t 360 ${H264}`],
    [
      'a WebM with no length',
      '6:00',
      'webm',
      `${picture('32x32', 1)} -t 360 -c:v libvpx -live 1`,
    ],
    [
      'sound that outlasts the picture',
      '6:00',
      'mp4',
      `${picture('32x32', '1:d=5')} ${QUIET} -t 360 ${H264}`,
    ],
  ])(
    'refuses %s that was declared as 10 s',
    async (_name, clock, extension, options) => {
      const upload = await Upload.send(
        stage.sender,
        await cook(extension, options),
        { durationSec: 10 }
      );
      expect(await upload.outcome()).toMatchObject({
        status: 'failed',
        playbackUrl: null,
        failure: {
          code: 'video_too_long',
          message: `That video is ${clock} long. The limit is 5:00.`,
        },
      });
    }
  );

  it('believes the packets, not the header', async () => {
    const file = await cook('mkv', `${picture('32x32', 1)} -t 360 ${H264}`);
    const duration = file.indexOf(Buffer.from('448988', 'hex')) + 3;
    file.writeDoubleBE(10_000, duration);
    expect((await probe(file)).seconds).toBe(10);
    const { failure } = await (await Upload.send(stage.sender, file)).outcome();
    expect(failure?.code).toBe('video_too_long');
  });

  it('reads a file that was cut short as a shorter clip of whole frames', async () => {
    const file = await cook(
      'mp4',
      `${picture()} -t 20 ${H264} -g 30 -movflags +faststart`
    );
    const upload = await Upload.send(
      stage.sender,
      file.subarray(0, file.length / 2)
    );
    const played = await upload.played();
    const { seconds, picture: track } = await probe(played);
    expect(seconds).toBeLessThan(12);
    expect(await frameColors(played)).toHaveLength(Number(track.nb_frames));
    expect((await upload.read()).durationSec).toBe(Math.round(seconds));
  });

  it('measures all of the picture when the cut took all of the sound', async () => {
    const file = await cook(
      'mp4',
      `${picture()} ${QUIET} -t 5 ${H264} -movflags frag_keyframe+empty_moov`
    );
    const upload = await Upload.send(
      stage.sender,
      file.subarray(0, file.length * 0.8)
    );
    const { codecs, seconds } = await probe(await upload.played());
    expect(codecs).toEqual(['h264']);
    expect(seconds).toBeGreaterThan(2);
    expect((await upload.read()).durationSec).toBe(Math.round(seconds));
  });
});
