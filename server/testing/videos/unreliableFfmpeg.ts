import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach } from 'vitest';

export function isAlive(pid: number): boolean {
  try {
    // One that has died, but that nobody has waited for yet, still takes signals.
    process.kill(pid, 0);
    return !/\) Z /.test(readOrEmpty(`/proc/${pid}/stat`));
  } catch {
    return false;
  }
}

function readOrEmpty(path: string): string {
  try {
    return readFileSync(path, 'utf8');
  } catch {
    return '';
  }
}

/** The real ffmpeg, behind a script that can be told to go wrong. */
export function unreliableFfmpeg() {
  const folder = join(tmpdir(), `unreliable-ffmpeg-${randomUUID()}`);
  const [path, order, pids] = ['ffmpeg', 'order', 'pids'].map(name =>
    join(folder, name)
  ) as [string, string, string];
  const behave = () => writeFileSync(order, '');
  mkdirSync(folder);
  behave();
  writeFileSync(
    path,
    `#!/bin/sh\n. '${order}'\nexec '${process.env.FFMPEG_PATH ?? 'ffmpeg'}' "$@"\n`,
    { mode: 0o755 }
  );
  afterEach(() => {
    behave();
    rmSync(pids, { force: true });
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  /** Runs the shell command first, in each run that has this word in its options. */
  const misbehave = (word: string, command: string) =>
    writeFileSync(
      order,
      `case "$*" in *${word}*) echo $$ >>'${pids}'; ${command};; esac\n`
    );
  /** Until `behave` is called. */
  const hold = (word: string) =>
    misbehave(word, `while [ -s '${order}' ]; do sleep 0.05; done`);
  return {
    path,
    behave,
    misbehave,
    holdConversions: () => hold('libx264'),
    holdChecks: () => hold('-xerror*framecrc'),
    /** Adds output options to the playable copy, in each run that has this word in its options. */
    rewrite: (word: string, options: string) =>
      misbehave(
        word,
        `for each; do shift; [ "$each" = video.mp4 ] && set -- "$@" ${options}; set -- "$@" "$each"; done`
      ),
    /** The process ids of the runs that have misbehaved. */
    victims: () => readOrEmpty(pids).split('\n').filter(Boolean).map(Number),
  };
}
