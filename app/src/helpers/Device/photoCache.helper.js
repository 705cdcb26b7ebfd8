import { Image } from 'expo-image';

export const clearPhotoCache = () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
