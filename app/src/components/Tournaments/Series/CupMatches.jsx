import { SIDES } from '@golf-community/rules/games/sides';
import { dotted } from '../../../helpers/Common/wording.helper';
import { ninesText } from '../../../helpers/Tournaments/series.helper';
import { eventFacts } from '../../../helpers/Tournaments/tournament.helper';
import { teamColours } from '../../../theme';
import { RowGroup, Section, Text } from '../../Common';
import MatchRow from '../Board/MatchRow';

/** Every match of these `sessions`, each in the colour of the team that is ahead. */
export default function CupMatches({ board, sessions }) {
  return sessions.map((session) => {
    const matches = board.matches.filter(({ roundId }) => roundId === session.id);
    const worth = session.weight * (1 + (matches[0]?.nines.length ?? 0));
    return (
      <Section key={session.id} title={session.name}>
        <Text variant="small" tone="third">
          {dotted([
            eventFacts(session),
            worth > 1 && `${worth} points a match`,
            matches.length === 0 && 'No pairings yet',
          ])}
        </Text>
        {matches.length > 0 && (
          <RowGroup>
            {matches.map((pairing) => (
              <MatchRow
                key={pairing.flightId}
                pairing={pairing}
                holeCount={session.holeCount}
                note={ninesText(board, pairing)}
                leaderColour={teamColours[board.teams[SIDES.indexOf(pairing.leader)]?.colour]}
              />
            ))}
          </RowGroup>
        )}
      </Section>
    );
  });
}
