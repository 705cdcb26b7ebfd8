import { OPENSTREETMAP_CREDIT } from '../credits.js';
import { getPinnedFile } from '../directory/pinnedFile.js';

export { plan, read } from './courses.js';

const GITHUB = 'https://raw.githubusercontent.com';

const openGolfApi = (release, commit, size, sha256) => ({
  name: `opengolfapi-us-${release}.csv.gz`,
  url: `${GITHUB}/opengolfapi/data/${commit}/opengolfapi-us.csv.gz`,
  size,
  sha256,
  credit: 'Contains data from OpenGolfAPI (opengolfapi.org)',
});

// Each OpenGolfAPI release omits different holes, so all are read, oldest first.
const DIRECTORIES = [
  openGolfApi(
    '1.0.0',
    'aebd4fcf4682102bd1daf4af81c59f3024679fad',
    1_899_405,
    'e2a9a092de88897897946669e1453c2f0239031f3f8b6890e84ef9c258fd3f73',
  ),
  openGolfApi(
    '2.0.0',
    'a2dfaedd0241c2cf86f1b5bc735f53229c008f39',
    1_773_355,
    '535d95ac77b3d3ef47986158d4e10f76ffe2e8bc0d27dde4054ac4fa5a7f3402',
  ),
  openGolfApi(
    '2.1.0',
    '31eaca1e4becf2e4cdc9cc999cd8257abdd4d18a',
    1_778_115,
    '6954ca90a28c93ff516156223c9e2130e8a28cd44eb201ddcd9afa58484399ba',
  ),
  {
    name: 'osm-europe.geojson',
    // The file is empty in later commits.
    url: `${GITHUB}/sirmmo/opengolfmap/6305494a5d7ddc250716182e30d3c41d1dd099b2/web/public/data/golf-courses-europe.geojson`,
    size: 3_456_830,
    sha256: '39723409152b2fd5234d13b85554617bd7bba05932bc172c7cd99d67c6bb8c9b',
    credit: OPENSTREETMAP_CREDIT,
  },
];

export async function getFiles({ from, progress }) {
  const files = [];
  for (const [at, directory] of DIRECTORIES.entries()) {
    const { name, size, credit } = directory;
    progress?.(`Getting ${name}, ${(size / 1e6).toFixed(1)} MB (${at + 1} of ${DIRECTORIES.length})`);
    files.push({ path: name, bytes: await getPinnedFile(directory, from), credit });
  }
  return files;
}
