import { open } from 'node:fs/promises';
import { lengthProblem } from '@golf-community/rules/common/mediaLimits';
import {
  Conversion,
  FilePathSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';
import { invalid, Refusal } from '../../http/refusals.js';

const LONGEST_SIDE = 4096;

const unplayable = () => invalid('That video is damaged, or in a form that phones cannot play. Choose another.');

/** Copies the picture and sound alone into a new file at `cleanPath`, which leaves behind tags and location tracks. */
export async function cleanVideo(path, extension, cleanPath) {
  const input = new Input({ source: new FilePathSource(path), formats: [MP4, QTFF, WEBM] });
  const format = extension === 'webm' ? new WebMOutputFormat() : new Mp4OutputFormat();
  // Mediabunny's own file target is left open when a conversion never starts.
  const file = await open(cleanPath, 'wx', 0o600);
  const writer = new WritableStream({ write: ({ data, position }) => file.write(data, { position }) });
  try {
    const size = await measure(input);
    await copyTracks(input, new Output({ format, target: new StreamTarget(writer, { chunked: true }) }));
    return size;
  } catch (error) {
    // A failed system call, such as a full disk, is not the video's fault.
    throw error instanceof Refusal || error.syscall ? error : unplayable();
  } finally {
    input.dispose();
    await file.close();
  }
}

async function measure(input) {
  const picture = await input.getPrimaryVideoTrack();
  if (!picture) throw unplayable();
  const tooLong = lengthProblem(await input.computeDuration());
  if (tooLong) throw invalid(tooLong);
  const [width, height] = [await picture.getDisplayWidth(), await picture.getDisplayHeight()];
  if (Math.max(width, height) > LONGEST_SIDE) throw invalid('That video is larger than 4K. Choose a smaller one.');
  return { width, height };
}

async function copyTracks(input, output) {
  const conversion = await Conversion.init({
    input,
    output,
    tracks: 'primary',
    tags: {},
    copy: { mode: 'forced' },
    showWarnings: false,
  });
  if (!conversion.isValid || conversion.discardedTracks.some(({ reason }) => reason !== 'discarded_by_user')) {
    throw unplayable();
  }
  await conversion.execute();
}
