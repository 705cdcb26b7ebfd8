import { useContext } from 'react';
import SessionContext from '../../context/Session.context';

/** `user` is null for a guest, and until a new golfer has given their name and country. */
export default function useSession() {
  return useContext(SessionContext);
}
