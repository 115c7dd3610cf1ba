// expo-file-system over real files in a temporary folder, as strict as the phones are.
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import * as path from 'node:path';
import { Platform } from 'react-native';
import { ApiClient } from '../../../testing/apiClient';

const root = fs.mkdtempSync(path.join(tmpdir(), 'voicemail-phone-'));
afterAll(() => fs.rmSync(root, { recursive: true, force: true }));

let installs = 0;
const container = () => path.join(root, `app-${installs}`);

export const pathOf = (uri: string) => decodeURI(uri.replace(/^file:\/\//, ''));
const uriOf = (filePath: string) => `file://${encodeURI(filePath)}`;

function appFolder(name: string) {
  const folder = path.join(container(), name);
  fs.mkdirSync(folder, { recursive: true });
  return new Directory(uriOf(folder));
}

/** What a test can see of the phone's disk, and do to it. */
export const phoneDisk = {
  freeBytes: 50e9,
  openHandles: 0,
  /** The most that one call has read into memory. */
  largestRead: 0,
  /** Every file of the app, as a path under `documents/` or `cache/`. */
  files: () =>
    fs
      .readdirSync(Paths.cache.parentDirectory.path, {
        recursive: true,
        withFileTypes: true,
      })
      .filter(entry => entry.isFile())
      .map(entry =>
        path.relative(container(), path.join(entry.parentPath, entry.name))
      )
      .sort(),
  /** Copies a file into the cache, as the camera and the picker do, and gives its URI. */
  putInCache(sourcePath: string, name: string) {
    const file = new File(Paths.cache, name);
    fs.mkdirSync(path.dirname(file.path), { recursive: true });
    fs.copyFileSync(sourcePath, file.path);
    return file.uri;
  },
  clearCache: () => Paths.cache.delete(),
  /** iOS gives the app's folders a new path on each update. */
  moveAppFolder() {
    const before = container();
    installs += 1;
    fs.renameSync(before, container());
  },
  reset() {
    fs.rmSync(container(), { recursive: true, force: true });
    Object.assign(phoneDisk, { freeBytes: 50e9, largestRead: 0 });
  },
};

function noteRead<Bytes extends { length: number }>(bytes: Bytes) {
  phoneDisk.largestRead = Math.max(phoneDisk.largestRead, bytes.length);
  return bytes;
}

function checkRoom(bytes: number) {
  if (bytes > phoneDisk.freeBytes) throw new Error('No space left on device');
}

export function readRange(filePath: string, position: number, length: number) {
  const descriptor = fs.openSync(filePath, 'r');
  const buffer = Buffer.alloc(length);
  const count = fs.readSync(descriptor, buffer, 0, length, position);
  fs.closeSync(descriptor);
  return noteRead(buffer.subarray(0, count));
}

class FileHandle {
  offset = 0;
  private readonly descriptor: number;

  constructor(private readonly filePath: string) {
    this.descriptor = fs.openSync(filePath, 'r+');
    phoneDisk.openHandles += 1;
  }
  get size() {
    return fs.fstatSync(this.descriptor).size;
  }
  readBytes(length: number) {
    if (Platform.OS === 'android' && ((this.size - this.offset) | 0) < 0) {
      throw new Error('Unable to read from a file handle: capacity < 0');
    }
    const bytes = readRange(this.filePath, this.offset, length);
    this.offset += bytes.length;
    return bytes;
  }
  writeBytes(bytes: Uint8Array) {
    checkRoom(bytes.length);
    fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
    this.offset += bytes.length;
  }
  close() {
    fs.closeSync(this.descriptor);
    phoneDisk.openHandles -= 1;
  }
}

abstract class Entry {
  path: string;

  constructor(...parts: (string | Entry)[]) {
    const uris = parts.map(part => (part instanceof Entry ? part.uri : part));
    if (!uris[0]?.startsWith('file://')) throw new Error('URI is not absolute');
    this.path = path.resolve(...uris.map(pathOf));
  }
  get uri() {
    return uriOf(this.path);
  }
  get name() {
    return path.basename(this.path);
  }
  get parentDirectory() {
    return new Directory(uriOf(path.dirname(this.path)));
  }
  protected get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
  private freeTarget(to: Entry) {
    const target =
      to instanceof Directory ? path.join(to.path, this.name) : to.path;
    if (fs.existsSync(target)) throw new Error('Destination already exists');
    return target;
  }
  copy(to: Entry) {
    fs.copyFileSync(this.path, this.freeTarget(to));
  }
  move(to: Entry) {
    const target = this.freeTarget(to);
    fs.renameSync(this.path, target);
    this.path = target;
  }
}

export class File extends Entry {
  static async downloadFileAsync(
    url: string,
    to: File,
    { idempotent = false } = {}
  ) {
    const { status, bytes } = await new ApiClient(url).call('GET', url);
    if (status >= 300) throw new Error(`Unable to download: ${status}`);
    fs.writeFileSync(to.path, bytes, { flag: idempotent ? 'w' : 'wx' });
    return new File(to);
  }
  get exists() {
    return this.stats?.isFile() ?? false;
  }
  get size() {
    return this.stats?.size ?? 0;
  }
  get extension() {
    return path.extname(this.path);
  }
  get type() {
    return { '.mp4': 'video/mp4', '.mov': 'video/quicktime' }[this.extension];
  }
  get modificationTime() {
    return this.stats?.mtimeMs ?? null;
  }
  create({ overwrite = false, intermediates = false } = {}) {
    if (intermediates)
      fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content: string | Uint8Array, options?: { encoding?: 'base64' }) {
    checkRoom(content.length);
    fs.writeFileSync(this.path, content, options);
  }
  open() {
    return new FileHandle(this.path);
  }
  async bytes() {
    return new Uint8Array(noteRead(fs.readFileSync(this.path)));
  }
  async arrayBuffer() {
    return (await this.bytes()).buffer;
  }
  slice(): never {
    noteRead(fs.readFileSync(this.path));
    throw new Error("Creating blobs from 'ArrayBuffer' is not supported");
  }
}

export class Directory extends Entry {
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Directory already exists');
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map(entry =>
        entry.isDirectory()
          ? new Directory(this, entry.name)
          : new File(this, entry.name)
      );
  }
}

export const Paths = {
  get document() {
    return appFolder('documents');
  },
  get cache() {
    return appFolder('cache');
  },
  get availableDiskSpace() {
    return phoneDisk.freeBytes;
  },
};
