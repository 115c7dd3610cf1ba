export { checkCopy, type CheckResult, type FilmstripFile } from './check';
export { FfmpegFault } from './errors';
export { prepareForNextClip } from './header';
export {
  convertClip,
  copyClip,
  type MeasuredClip,
  type PlayableFiles,
} from './playableCopy';
export {
  checkFfmpeg,
  fileSource,
  type FileSlice,
  type Source,
  type Workspace,
} from './run';
