import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

const WITHIN = { maxWidth: 800, maxHeight: 800 };

/** The first frame of a video on the phone, as a form's part. */
export async function posterOf(videoUri) {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(videoUri);
    const [frame] = await player.generateThumbnailsAsync([0], WITHIN);
    const still = await ImageManipulator.manipulate(frame).renderAsync();
    const { uri } = await still.saveAsync({ format: SaveFormat.JPEG });
    return { uri, name: 'poster.jpg', type: 'image/jpeg' };
  } finally {
    player.release();
  }
}
