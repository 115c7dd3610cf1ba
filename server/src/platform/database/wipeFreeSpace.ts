import { basename, dirname } from 'node:path';

// See "Database Page Layout" in PostgreSQL's manual.
const PAGE_BYTES = 8192;
const PAGES_PER_FILE = 131_072;
const HEADER = { checksum: 8, freeStart: 12, freeEnd: 14, bytes: 24 };

/** A table or an index. Their maps (`_fsm`, `_vm`) keep data where these have free space. */
const RELATION_FILE = /^\d+(?:\.(\d+))?$/;

export interface WasmModule {
  HEAPU8: Uint8Array;
  _pg_checksum_page(address: number, pageNumber: number): number;
}

export interface Write {
  path: string;
  /** Of the bytes, in the module's memory. */
  address: number;
  length: number;
  position: number;
}

/**
 * A vacuum frees a deleted row's place in its page, but leaves its bytes there.
 * PostgreSQL's own cure, VACUUM FULL, would stall every request for as long as
 * it takes to copy the table. So each page is wiped on its way to the disk.
 */
export function wipeFreeSpace(
  module: WasmModule,
  { path, address, length, position }: Write
): void {
  const file = RELATION_FILE.exec(basename(path));
  if (!file || basename(dirname(dirname(path))) !== 'base') return;
  const firstPage =
    Number(file[1] ?? 0) * PAGES_PER_FILE + position / PAGE_BYTES;

  for (let index = 0; (index + 1) * PAGE_BYTES <= length; index += 1) {
    const start = address + index * PAGE_BYTES;
    const page = Buffer.from(module.HEAPU8.buffer, start, PAGE_BYTES);
    const checksum = (): number =>
      module._pg_checksum_page(start, firstPage + index) & 0xffff;
    const freeStart = page.readUInt16LE(HEADER.freeStart);
    const freeEnd = page.readUInt16LE(HEADER.freeEnd);
    // Whatever is not a sound page, such as a new and empty one, stays as it is.
    if (freeStart < HEADER.bytes || freeEnd <= freeStart) continue;
    if (checksum() !== page.readUInt16LE(HEADER.checksum)) continue;
    page.fill(0, freeStart, freeEnd);
    page.writeUInt16LE(checksum(), HEADER.checksum);
  }
}
