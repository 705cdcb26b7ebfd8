import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { API_URL } from '../../config';

/** Kept on disk once shown, even as a thumbnail, so that the guide has it with no signal. */
export default function GuideImage({ url, label = '', ...props }) {
  const uri = url.startsWith('/') ? API_URL + url : url;
  return (
    <Image
      source={{ uri }}
      alt={label}
      cachePolicy="disk"
      allowDownscaling={false}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
