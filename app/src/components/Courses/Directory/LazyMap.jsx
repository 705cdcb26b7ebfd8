import useLazyImport from '../../../hooks/Common/useLazyImport';
import layout from '../../../styles/Common/layout.styles';
import { Failure, Skeleton, Stack } from '../../Common';

// The tiles are larger than the rest of the app, so they load only when a map is asked for.
const loadMaps = () => import('./maps');

/** `kind` is `directory` or `pin`. Other props are that map's. */
export default function LazyMap({ kind, ...props }) {
  const { code: maps, error } = useLazyImport(loadMaps);
  const Chosen = maps?.[kind];
  if (Chosen) return <Chosen {...props} />;
  return (
    <Stack fill style={layout.gutter}>
      {error ? <Failure /> : <Skeleton />}
    </Stack>
  );
}
