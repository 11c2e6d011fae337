import { Directory, File, Paths } from 'expo-file-system';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import type { PhotoFiles, RecordPorts } from '../../services/record/ports';

// Paths are rebuilt from the id, because iOS moves the app's container at each update.
const getDirectory = () => new Directory(Paths.document, 'photos');
const getFile = (photoId: string) => new File(getDirectory(), `${photoId}.jpg`);

const photoFiles: PhotoFiles = {
  store(photoId, temporaryUri) {
    getDirectory().create({ idempotent: true });
    new File(temporaryUri).move(getFile(photoId));
    return Promise.resolve();
  },
  getUri(photoId) {
    const file = getFile(photoId);
    return file.exists ? file.uri : null;
  },
  appendToForm(form, fieldName, photoId) {
    // React Native's FormData streams a file from this descriptor; the DOM's types do not know it.
    const part = { uri: getFile(photoId).uri, name: `${photoId}.jpg`, type: 'image/jpeg' };
    form.append(fieldName, part as unknown as Blob);
    return Promise.resolve();
  },
  remove(photoId) {
    const file = getFile(photoId);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};

export function createRecordAdapters(): RecordPorts {
  return {
    photoFiles,
    requestCameraAccess: async () => (await requestCameraPermissionsAsync()).granted,
  };
}
