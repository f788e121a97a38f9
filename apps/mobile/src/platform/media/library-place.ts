import { pointOf } from '@spotter/domain/capture/capture';
import { DAY_MS } from '@spotter/domain/time/units';
import { Platform } from 'react-native';
import type { ChosenFile } from './types';

/**
 * Android's picker blanks a photo's GPS, so it is read from the library's own copy, if the member allows that.
 * On iOS the picked file holds it, unless the member has turned that off in the picker.
 */
export async function libraryPlace({ name, libraryId }: ChosenFile, takenAt: string) {
  if (Platform.OS !== 'android') return null;
  const { Asset, AssetField, getPermissionsAsync, Query, requestPermissionsAsync } =
    await import('expo-media-library');
  let permission = await getPermissionsAsync(false, ['photo']);
  if (permission.status === 'undetermined') permission = await requestPermissionsAsync(false, ['photo']);
  if (!permission.granted) return null;

  const around = Date.parse(`${takenAt}Z`);
  const sameDay = await new Query()
    .gte(AssetField.CREATION_TIME, around - DAY_MS)
    .lte(AssetField.CREATION_TIME, around + DAY_MS)
    .exeForMetadata();
  // The picker gives no id, but some of its versions name the file after it.
  const storeId = libraryId ?? name.replace(/\.\w+$/, '');
  const original = sameDay.find(({ id, filename }) => filename === name || id.endsWith(`/${storeId}`));
  const location = original && (await new Asset(original.id).getLocation());
  return pointOf(location?.latitude, location?.longitude);
}
