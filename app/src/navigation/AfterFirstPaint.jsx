import useSession from '../hooks/Account/useSession';
import useLaterComponent from './useLaterComponent';

/** A guest's browser fetches the rest of the app too, while it still has signal. */
export default function AfterFirstPaint() {
  const { user } = useSession();
  const { Component: BackgroundWork } = useLaterComponent(user && 'BackgroundWork');
  return BackgroundWork ? <BackgroundWork key={user.id} /> : null;
}
