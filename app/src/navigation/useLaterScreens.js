import useLazyImport from '../hooks/Common/useLazyImport';

const load = () => import('./laterScreens');

/** Fetches the screens that are not sent up front. `componentOf(row.screen)` is there once they have arrived. */
export default function useLaterScreens() {
  const { code, error } = useLazyImport(load);
  return { componentOf: code, error };
}
