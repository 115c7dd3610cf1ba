export { checkFfmpeg } from './check';
export { FfmpegFault } from './faults';
export { prepareForNextClip } from './header';
export {
  convertClip,
  copyClip,
  type ClipToConvert,
  type PlayableFiles,
} from './playableCopy';
export type { Workspace } from './run';
export {
  fileSource,
  slicedSource,
  type FileSlice,
  type Source,
} from './source';
