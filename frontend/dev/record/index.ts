import { requestCameraPermissionsAsync } from 'expo-image-picker';
import type { PhotoFiles, RecordPorts } from '../../services/record/ports';

declare global {
  /** A browser always grants the picker its camera, so the tests script a refusal here. */
  var calendulaRecord: { refusesCamera?: boolean } | undefined;
}

/** Keeps each photo's temporary URI in memory, so a reload loses photos that are not uploaded. */
function createPhotoFiles(): PhotoFiles {
  const uris = new Map<string, string>();
  return {
    store: (photoId, temporaryUri) => Promise.resolve(void uris.set(photoId, temporaryUri)),
    getUri: (photoId) => uris.get(photoId) ?? null,
    async appendToForm(form, fieldName, photoId) {
      const uri = uris.get(photoId);
      form.append(fieldName, uri ? await (await fetch(uri)).blob() : new Blob(), 'photo.jpg');
    },
    remove: (photoId) => Promise.resolve(void uris.delete(photoId)),
  };
}

export function createRecordStandIns(): RecordPorts {
  return {
    photoFiles: createPhotoFiles(),
    requestCameraAccess: async () =>
      !globalThis.calendulaRecord?.refusesCamera && (await requestCameraPermissionsAsync()).granted,
  };
}
