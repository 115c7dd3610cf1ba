import { FfmpegFault, judgeEnding } from './faults';
import { SOURCE_OPTIONS, type Source } from './source';
import { TetheredProgram } from './tethered';

export interface FfmpegSettings {
  ffmpegPath: string;
  ffprobePath: string;
  ffmpegTimeoutSeconds: number;
}

/** What the runs of one job share. Output names are relative to `folder`. */
export interface Workspace extends FfmpegSettings {
  folder: string;
  signal: AbortSignal;
}

interface RunExtras {
  inputOptions?: string[];
  onLine?: (line: string) => void;
}

/** Points a started program at a clip, and throws unless it succeeds in time. */
export async function runToEnd(
  { signal, ffmpegTimeoutSeconds }: Workspace,
  program: TetheredProgram,
  source: Source,
  onLine: (line: string) => void
): Promise<void> {
  const timer = setTimeout(program.kill, ffmpegTimeoutSeconds * 1000);
  signal.addEventListener('abort', program.kill);
  if (signal.aborted) program.kill();
  try {
    const status = await program.feed(source, onLine);
    signal.throwIfAborted();
    if (status === null) {
      throw new FfmpegFault(
        `ffmpeg was killed, or ran past ${ffmpegTimeoutSeconds} s.`
      );
    }
    const failure = judgeEnding({ status, complaints: program.complaints });
    if (failure) throw failure;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', program.kill);
  }
}

export function runFfmpeg(
  workspace: Workspace,
  source: Source,
  outputOptions: string[],
  { inputOptions = [], onLine = () => undefined }: RunExtras = {}
): Promise<void> {
  const ffmpeg = new TetheredProgram(
    workspace.ffmpegPath,
    [
      ...['-v', 'error', '-nostdin', '-y'],
      ...inputOptions,
      ...SOURCE_OPTIONS,
      ...outputOptions,
    ],
    workspace.folder
  );
  return runToEnd(workspace, ffmpeg, source, onLine);
}
