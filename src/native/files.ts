/** Both are private. `staging` persists, and the system can empty `cache` when storage is low. */
export type FileDirectory = 'staging' | 'cache';

/**
 * Identifies a stored file across launches, unlike its URI. The part after the directory consists
 * of ASCII letters, digits, `.`, `_` and `-`. iOS plays a video only if that has its extension.
 */
export type FilePath = `${FileDirectory}/${string}`;

export interface FileInfo {
  path: FilePath;
  bytes: number;
  modifiedAtMs: number;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  path: FilePath;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface UploadRequest extends TransferRequest {
  /** Sent as the multipart parts `sha256` and `name`, in that order and before `file`. */
  fields: { sha256: string; name: string };
}

export interface TransferResponse {
  status: number;
  /** Empty for a download, whose error body not every platform exposes. */
  body: string;
}

export type FileErrorCode = 'cancelled' | 'network' | 'not_found' | 'storage_full' | 'io';

export class FileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
    this.name = 'FileError';
  }
}

/** Methods reject with FileError. Writes replace an existing file. */
export interface Files {
  /** Copies a picked or shared file to `path`. */
  stage(sourceUri: string, path: FilePath): Promise<void>;
  writeText(path: FilePath, text: string): Promise<void>;
  move(sourcePath: FilePath, destinationPath: FilePath): Promise<void>;
  /** Resolves null when the file does not exist. */
  getInfo(path: FilePath): Promise<FileInfo | null>;
  /** Resolves the SHA-256 digest in lower-case hexadecimal. */
  computeSha256(path: FilePath): Promise<string>;
  /** Resolves a URI for Image and VideoPlayer, valid during this launch. */
  getUri(path: FilePath): Promise<string>;
  /** Sets `modifiedAtMs` to the current time. */
  touch(path: FilePath): Promise<void>;
  list(directory: FileDirectory): Promise<FileInfo[]>;
  /** Resolves also when the file does not exist. */
  remove(path: FilePath): Promise<void>;
  /** Removes every staged, cached and temporary file. */
  wipe(): Promise<void>;
  /** POSTs the file as multipart/form-data. Resolves for every HTTP status. */
  upload(request: UploadRequest): Promise<TransferResponse>;
  /** Resolves for every HTTP status. Only a complete response with status 200 creates the file. */
  download(request: TransferRequest): Promise<TransferResponse>;
}
