// An in-memory stand-in for the parts of expo-file-system that the adapters use.
import { md5 } from 'js-md5';

export const DOCUMENT_URI = 'file:///container/Documents/';
export const CACHE_URI = 'file:///container/Caches/';
export const MODIFIED_AT = 1_800_000_000_000;

/** File contents by URI. */
export const files = new Map<string, Uint8Array>();
export const directories = new Set<string>();
/** Android documents that their provider streams. `File.copy` reads 0 bytes from them. */
export const pipeUris = new Set<string>();
export const openHandles = new Set<object>();

export const FileMode = { ReadOnly: 'r' };

function joinUri(parent: string | Directory, name = ''): string {
  return (typeof parent === 'string' ? parent : parent.uri) + encodeURIComponent(name);
}

export class Directory {
  uri: string;

  constructor(parent: string | Directory, name?: string) {
    this.uri = joinUri(parent, name).replace(/\/?$/, '/');
  }

  get exists(): boolean {
    return directories.has(this.uri);
  }

  create({ idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    directories.add(this.uri);
  }

  delete(): void {
    if (!directories.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    this.listUris().forEach((uri) => files.delete(uri));
  }

  listUris(): string[] {
    return [...files.keys()].filter((uri) => uri.startsWith(this.uri));
  }
}

export class File {
  static pickFileAsync = jest.fn();
  uri: string;

  constructor(parent: string | Directory, name?: string) {
    this.uri = joinUri(parent, name);
  }

  get parentDirectory(): Directory {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  get exists(): boolean {
    return files.has(this.uri);
  }

  get size(): number {
    return files.get(this.uri)?.length ?? 0;
  }

  get lastModified(): number | null {
    return this.exists ? MODIFIED_AT : null;
  }

  get md5(): string | null {
    return this.exists ? md5(this.readContents()) : null;
  }

  async bytes(): Promise<Uint8Array> {
    return this.readContents();
  }

  async base64(): Promise<string> {
    return btoa(String.fromCharCode(...this.readContents()));
  }

  open() {
    const contents = this.readContents();
    const handle = {
      offset: 0,
      readBytes: (length: number) => contents.slice(handle.offset, handle.offset + length),
      close: () => void openHandles.delete(handle),
    };
    openHandles.add(handle);
    return handle;
  }

  write(bytes: Uint8Array): void {
    if (!this.parentDirectory.exists) throw new Error(`The parent of ${this.uri} does not exist`);
    files.set(this.uri, bytes);
  }

  async copy(destination: File, { overwrite = false } = {}): Promise<void> {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    if (!destination.parentDirectory.exists) throw new Error('The destination does not exist');
    files.set(destination.uri, pipeUris.has(this.uri) ? new Uint8Array() : this.readContents());
  }

  /** Like the native one, this changes the object's own URI. */
  async move(destination: File, options?: { overwrite: boolean }): Promise<void> {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }

  delete(): void {
    if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  private readContents(): Uint8Array {
    const contents = files.get(this.uri);
    if (!contents) throw new Error(`${this.uri} does not exist`);
    return contents;
  }
}

export const Paths = {
  document: new Directory(DOCUMENT_URI),
  cache: new Directory(CACHE_URI),
  availableDiskSpace: 0,
};

export async function readDirectoryAsync(uri: string): Promise<string[]> {
  return new Directory(uri)
    .listUris()
    .map((fileUri) => decodeURIComponent(fileUri.slice(uri.length)));
}

export async function copyAsync({ from, to }: { from: string; to: string }): Promise<void> {
  new File(to).write(await new File(from).bytes());
}

export async function deleteAsync(uri: string, { idempotent = false } = {}): Promise<void> {
  const directory = new Directory(uri);
  if (directory.exists || !idempotent) directory.delete();
}

export function addFile(uri: string, bytes: number[] = [1, 2, 3]): void {
  directories.add(new File(uri).parentDirectory.uri);
  files.set(uri, new Uint8Array(bytes));
}

export function listFileUris(): string[] {
  return [...files.keys()];
}

export function resetFileSystem(): void {
  jest.restoreAllMocks();
  files.clear();
  directories.clear();
  pipeUris.clear();
  openHandles.clear();
  Paths.availableDiskSpace = 64_000_000_000;
}
