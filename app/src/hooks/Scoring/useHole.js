import { useContext } from 'react';
import HoleContext from '../../context/Hole.context';

/** The `card`, the `place` in view, the `lead` player, whose tee the banner describes, and the `lastSave`. */
export default function useHole() {
  return useContext(HoleContext);
}
