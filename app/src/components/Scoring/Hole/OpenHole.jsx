import { memo } from 'react';
import useKeptCard from '../../../hooks/Scoring/useKeptCard';
import { usePencilled } from '../../../hooks/Scoring/useScoringState';
import HoleProvider from '../../../providers/HoleProvider';
import HolePage from './HolePage';

/** Reads the Card apart from the screen, so that a save does not wait for the screen's queries to be drawn again. */
export default memo(function OpenHole({ roundId }) {
  const card = useKeptCard(roundId);
  // Read beside the Card, so that a save's scores and the next hole are drawn together.
  const lastSave = usePencilled(roundId, 'lastSave');
  if (!card) return null;
  return (
    <HoleProvider card={card} lastSave={lastSave}>
      <HolePage roundId={roundId} title={card.courseName} />
    </HoleProvider>
  );
});
