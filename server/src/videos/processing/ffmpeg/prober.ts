import { runToEnd, type FfmpegSettings, type Workspace } from './run';
import { SOURCE_OPTIONS, type Source } from './source';
import { TetheredProgram } from './tethered';

/**
 * Runs ffprobe with fixed options. Loading its libraries takes several times as
 * long as reading a header, so one is started ahead and waits for its clip.
 */
export class Prober {
  /** By the path of the program. */
  private readonly waiting = new Map<string, TetheredProgram>();

  constructor(private readonly options: string[]) {}

  /** Call when no clip is waiting on the processor. */
  readonly standBy = ({ ffprobePath }: FfmpegSettings): void => {
    this.waiting.set(ffprobePath, this.take(ffprobePath));
  };

  /** Resolves with what ffprobe printed. */
  async probe(workspace: Workspace, source: Source): Promise<string> {
    let printed = '';
    const ffprobe = this.take(workspace.ffprobePath);
    await runToEnd(workspace, ffprobe, source, line => (printed += line));
    return printed;
  }

  private take(ffprobePath: string): TetheredProgram {
    const started = this.waiting.get(ffprobePath);
    this.waiting.delete(ffprobePath);
    if (started && !started.hasEnded) return started;
    const options = ['-v', 'error', ...SOURCE_OPTIONS, ...this.options];
    return new TetheredProgram(ffprobePath, options);
  }
}
