type SqlValue = string | number | null;

export type SqlConnection = {
  /** Executes one statement and returns its rows as arrays of column values. */
  executeStatement: (sql: string, parameters: SqlValue[]) => Promise<unknown[][]>;
};

export type KeyValueStore = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

/** Files in this directory are included in the phone's backups. */
export const CAPTURES_DIRECTORY = 'captures';
/** Files in this directory are excluded from the phone's backups. */
export const BLOCKED_DIRECTORY = 'blocked';

export type FileReference = { uri: string; name: string; type: string };
/** What the platform's FormData accepts as a file. */
export type UploadPart = Blob | FileReference;

/**
 * A `path` is relative ("captures/<name>"), because the app's container can move on an update.
 * A temporary file is one that the camera, the picker, the image editor or the recorder wrote.
 */
export type FileStore = {
  /** Moves the temporary file to `path`. */
  storeTemporaryFile: (uri: string, path: string) => Promise<void>;
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  hasFile: (path: string) => Promise<boolean>;
  /** Does nothing if the file is missing. */
  deleteFile: (path: string) => Promise<void>;
  /** Returns the paths of the files in both directories. */
  listFiles: () => Promise<string[]>;
  getUri: (path: string) => string;
  readBase64: (uri: string) => Promise<string>;
  /** Does nothing if the file is missing. */
  deleteTemporaryFile: (uri: string) => Promise<void>;
  deleteAllTemporaryFiles: () => Promise<void>;
  createUploadPart: (file: FileReference) => Promise<UploadPart>;
};
