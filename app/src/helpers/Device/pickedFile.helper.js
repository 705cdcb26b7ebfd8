import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const LONGEST_SIDE = 2560;

/** A picker's asset as `{ uri, part, bytes?, seconds? }`, where `part` is what a form takes. */
export async function readyToSend(asset, kind) {
  if (kind === 'video') {
    const part = { uri: asset.uri, name: 'video', type: asset.mimeType ?? 'video/mp4' };
    return { uri: asset.uri, part, bytes: asset.fileSize, seconds: asset.duration / 1000 };
  }
  // The server cannot read an iPhone's HEIC, and at this size a JPEG is well within the limit.
  const edit = ImageManipulator.manipulate(asset.uri);
  const longer = asset.width > asset.height ? 'width' : 'height';
  if (asset[longer] > LONGEST_SIDE) edit.resize({ [longer]: LONGEST_SIDE });
  const { uri } = await (await edit.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return { uri, part: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
}
