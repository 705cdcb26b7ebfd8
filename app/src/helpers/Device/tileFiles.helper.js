import { Directory, File, Paths } from 'expo-file-system';
import TILES from '../../../assets/map-tiles.json';

/** Apple's map reads tiles by URL, so the bundled ones are written out once. Gives that URL's template. */
export function unpackTiles() {
  const folder = new Directory(Paths.cache, `map-tiles-${TILES.pictures.length}`);
  const finished = new File(folder, 'finished');
  if (!finished.exists) {
    folder.create({ idempotent: true });
    TILES.grids.forEach((grid, zoom) =>
      grid.forEach((picture, at) => {
        const name = `${zoom}-${at % 2 ** zoom}-${Math.floor(at / 2 ** zoom)}.png`;
        new File(folder, name).write(TILES.pictures[picture], { encoding: 'base64' });
      }),
    );
    finished.create();
  }
  return `${folder.uri.replace(/\/$/, '')}/{z}-{x}-{y}.png`;
}
