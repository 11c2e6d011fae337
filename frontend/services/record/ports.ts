/** The photos that have not been uploaded yet, by id. */
export interface PhotoFiles {
  /** Moves a file out of the cache directory, which the system may empty at any time. */
  store: (photoId: string, temporaryUri: string) => Promise<void>;
  /** Returns null if the photo is not on this phone. */
  getUri: (photoId: string) => string | null;
  appendToForm: (form: FormData, fieldName: string, photoId: string) => Promise<void>;
  remove: (photoId: string) => Promise<void>;
}

export interface RecordPorts {
  photoFiles: PhotoFiles;
  /** Prompts if the patient has not chosen yet, and resolves with whether the camera is allowed. */
  requestCameraAccess: () => Promise<boolean>;
}
