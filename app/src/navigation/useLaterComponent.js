import useLazyImport from '../hooks/Common/useLazyImport';

const load = () => import('./laterCode');

/** Fetches the rest of the app, and gives the component of that name if one is asked for. */
export default function useLaterComponent(name) {
  const { code, error } = useLazyImport(load);
  return { Component: code?.[name]?.().default, error };
}
