import { describe, expect, it } from 'vitest';
import { generateFile } from '../../../../../testing/clips';
import {
  frameColors,
  probe,
  SAMPLES_PER_SECOND,
  soundSamples,
  trackHash,
} from '../../../../testing/videos/inspect';
import { cook, H264, picture } from '../../../../testing/videos/recipes';
import { setStage, Upload } from '../../../../testing/videos/support';

const stage = setStage();

const play = async (file: Buffer) =>
  (await Upload.send(stage.sender, file)).played();

describe('a picture that does not fit becomes 8-bit 4:2:0 H.264', () => {
  const NOISE = '-f lavfi -i color=s=320x240,noise=alls=100:allf=t';
  it.each([
    [
      'odd sides',
      'webm',
      `${picture('641x361')} -t 0.2 -c:v libvpx -pix_fmt yuv420p`,
      [640, 360],
    ],
    [
      'a tall 1440p picture',
      'mp4',
      `${picture('1440x2560')} -frames:v 2 ${H264}`,
      [720, 1280],
    ],
    ['120 fps', 'mp4', `${picture('64x48', 120)} -t 1 ${H264}`, [64, 48]],
    ['over 8 Mbit/s', 'mkv', `${NOISE} -t 0.4 ${H264} -qp 5`, [320, 240]],
    [
      '4:4:4 color',
      'mp4',
      `${picture()} -t 1 -c:v libx264 -pix_fmt yuv444p`,
      [64, 48],
    ],
    [
      'wide pixels',
      'mov',
      `${picture()} -t 1 -vf setsar=2 -c:v mpeg4`,
      [128, 48],
    ],
    ['H.263', '3gp', `${picture('176x144', 15)} -t 1 -c:v h263`, [176, 144]],
  ])('with %s', async (_name, extension, options, [width, height]) => {
    const file = await cook(extension, options);
    const played = await play(file);
    const { picture: track } = await probe(played);
    expect(track).toMatchObject({
      codec_name: 'h264',
      pix_fmt: 'yuv420p',
      width,
      height,
    });
    expect(track.nb_frames / track.duration).toBeLessThan(30.1);
    expect(await trackHash(played, 'v')).not.toBe(await trackHash(file, 'v'));
  });
});

describe('HDR', () => {
  // The signals for black, 18% gray, paper white and BT.709's red, by ITU-R BT.2408.
  it.each([
    ['arib-std-b67', ['000000', '616161', 'bfbfbf', 'b44423']],
    ['smpte2084', ['000000', '616161', '949494', '885338']],
  ])(
    'in %s keeps its grays and colors in BT.709',
    async (transfer, patches) => {
      const boxes = patches.map(
        (color, at) =>
          `drawbox=x=${(at % 2) * 64}:y=${(at >> 1) * 64}:w=64:h=64:c=0x${color}:t=fill`
      );
      const file = await cook(
        'mp4',
        `-f lavfi -i color=s=128x128,format=rgb24,${boxes.join()} -t 0.2
       -vf scale=out_color_matrix=bt2020,format=yuv420p10le,setparams=colorspace=bt2020nc:color_primaries=bt2020:color_trc=${transfer}
       -c:v libx264`
      );
      const played = await play(file);
      expect((await probe(played)).picture).toMatchObject({
        pix_fmt: 'yuv420p',
        color_transfer: 'bt709',
        color_primaries: 'bt709',
        color_space: 'bt709',
      });
      const [black, gray, white, red] = (await frameColors(played, 2))[0]!;
      expect(Math.max(...black!)).toBeLessThan(12);
      for (const level of gray!) expect(Math.abs(level - 110)).toBeLessThan(15);
      for (const level of white!)
        expect(Math.abs(level - 220)).toBeLessThan(15);
      expect(red![0]).toBeGreaterThan(200);
      expect(Math.max(red![1], red![2])).toBeLessThan(60);
    }
  );
});

describe('timing', () => {
  it('keeps sound within 0.1 s of a picture whose frame rate varies, across a gap', async () => {
    const flash =
      "color=black:s=64x48:r=60,drawbox=c=white:t=fill:enable='gte(t,8)',select='gte(t,8)+not(mod(n,7))*lt(t,4)+lt(mod(n,31),2)'";
    const beep =
      "aevalsrc='sin(2000*t)*gte(t,8)':s=48000,aselect='not(between(t,3,3.5))'";
    const played = await play(
      await cook(
        'mkv',
        `-f lavfi -i ${flash} -f lavfi -i ${beep} -t 9 -fps_mode vfr -c:v libvpx -c:a pcm_s16le`
      )
    );
    const flashAt =
      (await frameColors(played)).findIndex(([cell]) => cell![0] > 128) / 30;
    const beepAt =
      (await soundSamples(played)).findIndex(level => level > 10_000) /
      SAMPLES_PER_SECOND;
    expect(Math.abs(flashAt - 8)).toBeLessThan(0.05);
    expect(Math.abs(beepAt - 8)).toBeLessThan(0.05);
  });

  it('holds a last frame for as long as the recording did', async () => {
    const file = await cook(
      'mp4',
      `${picture()} -frames:v 3 -c:v mpeg4 -movflags +faststart -use_editlist 0`
    );
    const table = file.indexOf('stts');
    const ticks = file.readUInt32BE(table + 16);
    file.writeUInt32BE(ticks * 60, table + 16);
    file.writeUInt32BE(ticks * 180, file.indexOf('mdhd') + 20);
    const { picture: track } = await probe(await play(file));
    expect(Number(track.duration)).toBeCloseTo(6, 1);
  });

  it('gives a one-frame clip a length of 1 s and a poster', async () => {
    const upload = await Upload.send(
      stage.sender,
      await cook('mov', `${picture('64x48', 90)} -frames:v 1 ${H264}`)
    );
    const { durationSec, posterUrl } = await upload.outcome();
    expect(durationSec).toBe(1);
    const poster = await stage.stranger.call('GET', posterUrl!);
    expect((await probe(poster.bytes)).picture).toMatchObject({
      codec_name: 'mjpeg',
      width: 64,
      height: 48,
    });
  });
});

it('adds bars, rather than stretching, when a recording changes shape', async () => {
  const [wide, tall] = await Promise.all(
    ['96x48', '48x96'].map(size =>
      generateFile(
        'h264',
        `-f lavfi -i color=white:s=${size} -t 0.4 ${H264} -bf 0 -pix_fmt yuv444p`.split(
          ' '
        )
      )
    )
  );
  const frames = await frameColors(
    await play(
      await cook(
        'mkv',
        `-fflags +genpts -r 25 -i concat:${wide}|${tall} -c copy`
      )
    ),
    3
  );
  const middleRow = (frame: number[][]) =>
    frame.slice(3, 6).map(([red]) => red! > 128);
  expect(middleRow(frames[0]!)).toEqual([true, true, true]);
  expect(middleRow(frames.at(-1)!)).toEqual([false, true, false]);
});
