import { isPlayedNet } from '@golf-community/rules/games/setup';
import { indexPlayedOff } from '@golf-community/rules/handicap/handicap';
import { countsTowards } from '@golf-community/rules/handicap/submission';
import { lineOf } from '@golf-community/rules/round/roundRights';
import { useState } from 'react';
import { namesText } from '../../../helpers/Common/wording.helper';
import { shortName } from '../../../helpers/Scoring/cardText.helper';
import useSession from '../../../hooks/Account/useSession';
import { Button, Row, Text } from '../../Common';
import DraftPlayerSheet from './DraftPlayerSheet';

const COUNTS_TOWARDS = {
  index: 'Counts for your handicap once submitted',
  whs: 'Nine holes count for your WHS estimate',
  tee_lacking: 'Needs the tee’s rating and stroke indexes to count for your handicap',
  nothing: 'This format does not count for your handicap',
};

function HandicapWanted({ card, lacking, onAdd }) {
  const names = namesText(lacking.map((line) => shortName(line, card)));
  return (
    <Row>
      <Text variant="small" tone="warning" fill>
        {names} will play off scratch.
      </Text>
      <Button compact kind="secondary" label="Add handicap" onPress={() => onAdd(lacking[0].id)} />
    </Row>
  );
}

/** One line over Start: a handicap that the game lacks, or else what the round will count for. */
export default function HandicapNotes({ setup }) {
  const { user } = useSession();
  const [openId, setOpenId] = useState(null);
  const { card, request } = setup.plan;
  const opened = (players = []) => players.find(({ id }) => id === openId);
  const lacking = card?.games.some(isPlayedNet) ? card.players.filter((line) => indexPlayedOff(line) === null) : [];
  const ownLine = card && lineOf(card, user.id);

  return (
    <>
      {lacking.length > 0 && <HandicapWanted card={card} lacking={lacking} onAdd={setOpenId} />}
      {lacking.length === 0 && ownLine && (
        <Text variant="caption" tone="third" centred>
          {COUNTS_TOWARDS[countsTowards(ownLine)]}
        </Text>
      )}
      {opened(request.players) && (
        <DraftPlayerSheet
          setup={setup}
          player={opened(request.players)}
          line={opened(card?.players)}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}
