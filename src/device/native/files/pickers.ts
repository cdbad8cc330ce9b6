import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { Pickers } from '../../files';

export const pickers: Pickers = {
  mayUseCamera: async () => (await requestCameraPermissionsAsync()).granted,
  async camera() {
    const { assets } = await launchCameraAsync();
    return (assets ?? []).map(({ uri }) => ({ uri, name: null }));
  },
  // The system's photo picker hands over only what is picked, so it needs no permission.
  async gallery() {
    const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: true, orderedSelection: true });
    return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? null }));
  },
  files: async ({ types, multiple }) => (await getDocumentAsync({ type: types, multiple })).assets ?? [],
};
