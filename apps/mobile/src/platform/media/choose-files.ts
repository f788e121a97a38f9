import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { ChooseOptions, ChosenFile } from './types';

export async function chooseFiles({ kinds, limit }: ChooseOptions): Promise<ChosenFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: [...new Set(kinds.map((kind) => (kind === 'video' ? 'videos' : 'images')))],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    // Only with both does iOS hand over the file itself, and not a copy that it has encoded again.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).map(({ uri, fileName, assetId }) => ({
    name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
    file: uri,
    libraryId: assetId,
  }));
}
