import { captureRef } from 'react-native-view-shot';
import { download } from './download.helper';

export async function shareViewAsImage(viewRef, name) {
  download(await captureRef(viewRef.current, { format: 'png', result: 'data-uri' }), `${name}.png`);
}
