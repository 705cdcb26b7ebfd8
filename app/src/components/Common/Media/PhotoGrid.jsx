import { useState } from 'react';
import styles from '../../../styles/Common/pictures.styles';
import { Row, Stack, Tappable } from '../index';
import Photo from './Photo';
import PhotoViewer from './PhotoViewer';

/** Places in pairs, after one on its own when their number is odd. */
function rowsOf(count) {
  const alone = count % 2;
  const pairs = Array.from({ length: (count - alone) / 2 }, (_, row) => [alone + 2 * row, alone + 2 * row + 1]);
  return alone ? [[0], ...pairs] : pairs;
}

/** Thumbnails that open the viewer. `aspectRatio` is the shape of a photo that has a row to itself. */
export default function PhotoGrid({ urls, aspectRatio = 3 / 2 }) {
  const [opened, setOpened] = useState(null);
  return (
    <Stack gap="xs" style={styles.frame}>
      {rowsOf(urls.length).map((row) => (
        <Row key={row[0]} gap="xs">
          {row.map((place) => (
            <Tappable
              key={place}
              label={`Open photo ${place + 1} of ${urls.length}`}
              onPress={() => setOpened(place)}
              style={[styles.tile, { aspectRatio: row.length === 1 ? aspectRatio : 1 }]}
            >
              <Photo small url={urls[place]} />
            </Tappable>
          ))}
        </Row>
      ))}
      {opened !== null && <PhotoViewer urls={urls} startAt={opened} onClose={() => setOpened(null)} />}
    </Stack>
  );
}
