import { GAMES } from '@golf-community/rules/games/games';
import { byName } from '@golf-community/rules/games/ranking';
import { mayWinSideGame } from '@golf-community/rules/tournaments/sideGames';
import { useState } from 'react';
import useLengthUnit from '../../../hooks/Courses/useLengthUnit';
import { useTournamentWrite } from '../../../hooks/Tournaments/useTournaments';
import { PickerSheet } from '../../Common';
import MeasureSheet from '../../Games/MeasureSheet';
import SideGameResults from './SideGameResults';

const BY_CLAIMS = 'claims';

const winnerOptions = (event, hole) => [
  ...(hole.awarded ? [{ value: BY_CLAIMS, label: 'Go by the players’ claims' }] : []),
  { value: null, label: 'Nobody' },
  ...event.entries
    .filter(mayWinSideGame)
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => byName(a.label, b.label)),
];

/** The results, on which the organiser names a hole's winner. That is saved at once, and the distance is asked after. */
export default function AwardableResults({ event, results }) {
  const [unit] = useLengthUnit();
  const [choosing, setChoosing] = useState(null);
  const [measuring, setMeasuring] = useState(null);
  const award = useTournamentWrite('awardHole', event.id);
  const goByClaims = useTournamentWrite('goByClaims', event.id);

  function choose(entryId) {
    const { result, hole, title } = choosing;
    const place = { gameId: result.id, number: hole.number };
    if (entryId === BY_CLAIMS) return goByClaims.mutate(place);
    const given = { ...place, entryId, distance: entryId === hole.entryId ? hole.distance : null };
    const { measure } = GAMES[result.game].acrossField;
    award.mutate(given, { onSuccess: () => entryId && setMeasuring({ given, title, measure }) });
  }

  return (
    <>
      <SideGameResults
        results={results}
        isFinal={event.status === 'finished'}
        onAward={(result, hole) =>
          setChoosing({ result, hole, title: `${GAMES[result.game].name}, hole ${hole.number}` })
        }
      />
      {choosing && (
        <PickerSheet
          title={choosing.title}
          options={winnerOptions(event, choosing.hole)}
          value={choosing.hole.entryId}
          onChange={choose}
          onClose={() => setChoosing(null)}
        />
      )}
      {measuring && (
        <MeasureSheet
          title={measuring.title}
          measure={measuring.measure}
          unit={unit}
          metres={measuring.given.distance}
          onSave={(distance) => award.mutateAsync({ ...measuring.given, distance })}
          onClose={() => setMeasuring(null)}
        />
      )}
    </>
  );
}
