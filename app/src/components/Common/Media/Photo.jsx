import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { mediaUri } from '../../../helpers/Common/mediaUrl.helper';

/** Fills its parent. It is cached without its signature, so that it still shows once the link has run out. */
export default function Photo({ url, small, label = '', ...props }) {
  const uri = mediaUri(url, { small });
  const cacheKey = uri.replace(/expires=\d+&signature=\w+/, '');
  return <Image source={{ uri, cacheKey }} accessibilityLabel={label} style={StyleSheet.absoluteFill} {...props} />;
}
