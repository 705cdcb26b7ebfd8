import useLazyImport from '../../../hooks/Common/useLazyImport';
import layout from '../../../styles/Common/layout.styles';
import { Failure, Skeleton, Stack } from '../../Common';

// The tiles are larger than the rest of the app, so they load only when the map is asked for.
const loadMap = () => import('./DirectoryMap');

export default function LazyDirectoryMap({ directory }) {
  const { code: DirectoryMap, error } = useLazyImport(loadMap);
  if (DirectoryMap) return <DirectoryMap directory={directory} />;
  return (
    <Stack fill style={layout.gutter}>
      {error ? <Failure /> : <Skeleton />}
    </Stack>
  );
}
