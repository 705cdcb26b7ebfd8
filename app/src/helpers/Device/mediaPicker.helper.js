import { lengthProblem, sizeProblem } from '@golf-community/rules/common/mediaLimits';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync, VideoExportPreset } from 'expo-image-picker';
import { showToast } from '../Common/toast.helper';
import { confirm } from './confirm.helper';
import { openSettings } from './phoneSettings.helper';
import { readyToSend } from './pickedFile.helper';
import { posterOf } from './poster.helper';

const ACCESS_DENIED = {
  title: 'Photo access is off',
  message: 'To attach a photo or video, allow Golf Community to use your photos in Settings.',
  confirmLabel: 'Open settings',
  cancelLabel: 'Not now',
};

const problemWith = ({ kind, bytes, seconds }) => lengthProblem(seconds) ?? sizeProblem(kind, bytes);

async function chooseFiles(kind, limit) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: [`${kind}s`],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    // A minute straight from an iPhone's camera can be over the size limit, and in a form that Android cannot play.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
  const files = [];
  for (const asset of assets ?? []) {
    // A video that this phone cannot decode may still play for others, so it goes without a poster.
    const poster = kind === 'video' ? await posterOf(asset.uri).catch(() => null) : null;
    files.push({ kind, poster, ...(await readyToSend(asset, kind)) });
  }
  return files;
}

/**
 * Resolves to up to `limit` files of this kind (`image` or `video`) for `useUpload`, each with a `uri` to preview.
 * The golfer is told here why any was left out, or that photo access is off.
 */
export async function pickMedia(kind, limit = 1) {
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) {
    if (await confirm(ACCESS_DENIED)) openSettings();
    return [];
  }
  try {
    const files = await chooseFiles(kind, limit);
    const fitting = files.filter((file) => !problemWith(file));
    if (fitting.length < files.length) showToast(files.map(problemWith).find(Boolean));
    else if (files.length > limit) showToast(`There was room for only ${limit} of those.`);
    return fitting.slice(0, limit);
  } catch {
    showToast(`That ${kind} could not be opened. Choose another.`);
    return [];
  }
}
