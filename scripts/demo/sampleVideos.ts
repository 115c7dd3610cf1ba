import { createHash } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { generateFile } from '../../testing/clips';
import { SCENES, type SceneName } from './scenes';

const FPS = 24;
const CHIME = '0.15*sin(2*PI*(392+131*mod(floor(t),3))*t)*exp(-4*mod(t,1))';

/** A slow zoom on a drawn scene, held upright as a phone films, with a chime. */
export async function generateSampleVideo(
  scene: SceneName,
  caption: string,
  seconds: number
): Promise<string> {
  const { sky, art } = SCENES[scene];
  // The caption sits where a poster's crop shows all of it or none.
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1440" height="2560" viewBox="0 0 720 1280">
    <rect width="720" height="1280" fill="${sky}"/>
    <g transform="translate(0 280)">${art}</g>
    <rect x="170" y="264" width="380" height="68" rx="34" fill="#0F1419" opacity=".75"/>
    <text x="360" y="310" text-anchor="middle" font-family="sans-serif" font-size="36" fill="#fff">${caption}</text>
  </svg>`;
  const name = createHash('sha1').update(svg).digest('hex');
  const picture = join(tmpdir(), `video-voicemail-${name}.png`);
  await sharp(Buffer.from(svg)).png().toFile(picture);
  const frames = seconds * FPS;
  const zoom = `zoompan=z=1+0.15*on/${frames}:x=(iw-iw/zoom)/2:y=(ih-ih/zoom)/2:d=${frames}:s=540x960:fps=${FPS}`;
  return generateFile('mp4', [
    ...['-i', picture, '-f', 'lavfi', '-i', `aevalsrc='${CHIME}'`],
    ...['-vf', zoom, '-t', String(seconds), '-pix_fmt', 'yuv420p'],
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-c:a', 'aac'],
  ]);
}

export function generateLeakVideo(): Promise<string> {
  return generateSampleVideo('ceilingStain', 'Sample clip', 9);
}
