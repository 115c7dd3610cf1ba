// expo-file-system/legacy: upload tasks that stream real files to a real server.
import { createReadStream, existsSync, statSync } from 'node:fs';
import { request, type ClientRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { Platform } from 'react-native';
import { pathOf, readRange } from './fileSystem';

export const FileSystemSessionType = { BACKGROUND: 0, FOREGROUND: 1 };
export const FileSystemUploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

interface UploadOptions {
  httpMethod?: string;
  sessionType?: number;
  headers?: Record<string, string>;
}

type OnProgress = (data: {
  totalBytesSent: number;
  totalBytesExpectedToSend: number;
}) => void;

/** What a test can see of the system's uploads, and do to them. */
export const phoneUploads = {
  running: new Set<UploadTask>(),
  mostAtOnce: 0,
  /** Tasks that are started wait for this before they touch the network. */
  gate: Promise.resolve(),
  /** After a relaunch, the system's tasks go on, but the app hears no more of them. */
  orphanAll() {
    phoneUploads.running.forEach(task => (task.isOrphan = true));
  },
};
afterAll(() => phoneUploads.running.forEach(task => task.end()));

class UploadTask {
  isOrphan = false;
  private isCanceled = false;
  private outgoing?: ClientRequest;

  constructor(
    private readonly url: string,
    private readonly filePath: string,
    private readonly options: UploadOptions,
    private readonly onProgress?: OnProgress
  ) {}

  async uploadAsync() {
    if (!existsSync(this.filePath)) throw new Error('File does not exist');
    const { running } = phoneUploads;
    running.add(this);
    phoneUploads.mostAtOnce = Math.max(phoneUploads.mostAtOnce, running.size);
    const result = await this.run().finally(() => running.delete(this));
    return this.isOrphan ? new Promise<never>(() => {}) : result;
  }

  async cancelAsync() {
    if (!this.isOrphan) this.end();
  }

  end() {
    this.isCanceled = true;
    this.outgoing?.destroy();
  }

  private async run() {
    const { sessionType = FileSystemSessionType.BACKGROUND } = this.options;
    const keepsTrying =
      Platform.OS === 'ios' && sessionType === FileSystemSessionType.BACKGROUND;
    await phoneUploads.gate;
    while (!this.isCanceled) {
      try {
        return await this.sendOnce();
      } catch (error) {
        if (this.isCanceled) break;
        if (!keepsTrying || !existsSync(this.filePath)) throw error;
        await setTimeout(100);
      }
    }
    return null;
  }

  /** Resolves whatever the status. */
  private sendOnce() {
    const { httpMethod = 'POST', headers } = this.options;
    const totalBytesExpectedToSend = statSync(this.filePath).size;
    return new Promise<{ status?: number; body: string }>((resolve, reject) => {
      const file = createReadStream(this.filePath).on('error', reject);
      this.outgoing = request(
        this.url,
        {
          method: httpMethod,
          headers: { ...headers, 'Content-Length': totalBytesExpectedToSend },
          agent: false,
        },
        reply =>
          text(reply).then(
            body => resolve({ status: reply.statusCode, body }),
            reject
          )
      );
      this.outgoing.on('error', reject).on('close', () => file.destroy());
      file.pipe(this.outgoing);
      file.on('data', () => {
        if (this.isOrphan) return;
        const totalBytesSent = file.bytesRead;
        this.onProgress?.({ totalBytesSent, totalBytesExpectedToSend });
      });
    });
  }
}

export function createUploadTask(
  url: string,
  fileUri: string,
  options: UploadOptions = {},
  onProgress?: OnProgress
) {
  return new UploadTask(url, pathOf(fileUri), options, onProgress);
}

export async function getInfoAsync(uri: string) {
  await setImmediate();
  return { exists: existsSync(pathOf(uri)), uri };
}

export async function readAsStringAsync(
  uri: string,
  options: { encoding: 'base64'; position: number; length: number }
) {
  const { encoding, position, length } = options;
  return readRange(pathOf(uri), position, length).toString(encoding);
}
