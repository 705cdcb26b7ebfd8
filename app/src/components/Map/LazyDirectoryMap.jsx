import useLazyComponent from '../../navigation/useLazyComponent';
import layout from '../../styles/layout.styles';
import { Failure, Skeleton, Stack } from '../Common';

// The tiles are larger than the rest of the app, so they load only when the map is asked for.
const MAP = { load: () => import('./DirectoryMap') };

export default function LazyDirectoryMap({ directory }) {
  const { Component, error } = useLazyComponent(MAP);
  if (Component) return <Component directory={directory} />;
  return (
    <Stack fill style={layout.gutter}>
      {error ? <Failure /> : <Skeleton />}
    </Stack>
  );
}
