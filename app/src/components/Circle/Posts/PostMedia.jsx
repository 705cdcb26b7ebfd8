import Clip from '../../Common/Media/Clip';
import PhotoGrid from '../../Common/Media/PhotoGrid';

const TALLEST = 4 / 5;
const WIDEST = 2;

export default function PostMedia({ media }) {
  if (media.length === 0) return null;
  const [{ url, kind, width, height }] = media;
  const aspectRatio = media.length > 1 ? WIDEST : Math.min(WIDEST, Math.max(TALLEST, width / height));
  return kind === 'video' ? (
    <Clip url={url} posterUrl={url} aspectRatio={aspectRatio} />
  ) : (
    <PhotoGrid urls={media.map((photo) => photo.url)} aspectRatio={aspectRatio} />
  );
}
