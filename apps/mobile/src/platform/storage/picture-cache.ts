import { Image } from 'expo-image';

export const clearPictureCache = () => Image.clearDiskCache();
