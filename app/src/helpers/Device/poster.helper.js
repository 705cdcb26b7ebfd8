import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';

const WITHIN = { maxWidth: 800, maxHeight: 800 };
const PATIENCE_MS = 5000;

/** On iOS `replaceAsync` resolves before the player has its source, and it then has no frames to give. */
function load(player, videoUri) {
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(resolve, PATIENCE_MS);
    player.addListener('sourceLoad', ({ videoSource }) => videoSource && resolve());
    player.addListener('statusChange', ({ error }) => error && reject(error));
    player.replaceAsync(videoUri).catch(reject);
  }).finally(() => clearTimeout(timer));
}

/** The first frame of a video on the phone, as a form's part. */
export async function posterOf(videoUri) {
  const player = createVideoPlayer(null);
  try {
    await load(player, videoUri);
    const [frame] = await player.generateThumbnailsAsync([0], WITHIN);
    const still = await ImageManipulator.manipulate(frame).renderAsync();
    const { uri } = await still.saveAsync({ format: SaveFormat.JPEG });
    return { uri, name: 'poster.jpg', type: 'image/jpeg' };
  } finally {
    player.release();
  }
}
