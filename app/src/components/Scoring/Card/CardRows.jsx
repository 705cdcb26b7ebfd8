import { formatToPar } from '@golf-community/rules/common/format';
import { GAMES } from '@golf-community/rules/games/games';
import { holeOn, ninesOf, scoreOn, strokesOver } from '@golf-community/rules/round/cardProgress';
import { Fragment } from 'react';
import { View } from 'react-native';
import { asPicture } from '../../../helpers/Common/spoken.helper';
import { dotted } from '../../../helpers/Common/wording.helper';
import { shortName, spokenScore } from '../../../helpers/Scoring/cardText.helper';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { Panel, Tappable, Text } from '../../Common';
import ScoreMark from './ScoreMark';

const FIGURE = { figures: true, numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

function FigureRow({ title, players, figureOf, style, ...text }) {
  const figures = players.map((player) => figureOf(player) ?? '–');
  const spoken = `${title}: ${players.map((player, at) => `${player.name} ${figures[at]}`).join(', ')}`;
  return (
    <View accessible role="img" aria-label={spoken} style={[styles.cardRow, style]}>
      <Text {...FIGURE} {...text} style={styles.cardHole}>
        {title}
      </Text>
      {figures.map((figure, at) => (
        <View key={players[at].id} style={styles.cardScore}>
          <Text {...FIGURE} {...text}>
            {figure}
          </Text>
        </View>
      ))}
    </View>
  );
}

function ScoreCell({ player, number }) {
  const score = scoreOn(player, number);
  const { received } = holeOn(player, number);
  return (
    <View {...asPicture(`${player.name} ${spokenScore(score, received)}`)} style={[styles.cardScore, styles.cardMark]}>
      <ScoreMark size={32} score={score} received={received} />
    </View>
  );
}

function HoleRow({ number, players, isInView, onPress }) {
  const { par, strokeIndex } = holeOn(players[0], number);
  const facts = dotted([`Par ${par}`, strokeIndex && `SI ${strokeIndex}`]);
  const Row = onPress ? Tappable : View;

  return (
    <Row accessible onPress={onPress} style={[styles.cardRow, styles.ruled, isInView && styles.holeInView]}>
      <View {...asPicture(`Hole ${number}, ${facts}`)} style={styles.cardHole}>
        <Text variant="strong" {...FIGURE}>
          {number}
        </Text>
        <Text variant="caption" tone="third" {...FIGURE} maxFontSizeMultiplier={1}>
          {facts}
        </Text>
      </View>
      {players.map((player) => (
        <ScoreCell key={player.id} player={player} number={number} />
      ))}
    </Row>
  );
}

/** One card with its holes down the page, so that each is a row large enough to tap. */
export default function CardRows({ card, players, holeInView, onPressHole }) {
  const nines = ninesOf(card);
  const sum = { players, variant: 'label', tone: 'onDark', style: styles.cardSum };
  const { grossAndNet, points } = GAMES[card.game];
  const pointsOf = (player) => (player.points === null ? null : points.figure(player.points));
  const once = (field) => (player) => (player.thru === 0 ? null : field(player));

  return (
    <Panel flush>
      {nines.map(({ label, numbers }) => (
        <Fragment key={label}>
          <FigureRow
            title="Hole"
            players={players}
            figureOf={(player) => shortName(player, card)}
            variant="tag"
            style={styles.cardHead}
          />
          {numbers.map((number) => (
            <HoleRow
              key={number}
              number={number}
              players={players}
              isInView={number === holeInView}
              onPress={onPressHole && (() => onPressHole(number))}
            />
          ))}
          {nines.length > 1 && <FigureRow title={label} figureOf={(player) => strokesOver(player, numbers)} {...sum} />}
        </Fragment>
      ))}
      {players.some((player) => player.thru < card.order.length) && (
        <FigureRow title="Holes" figureOf={(player) => player.thru} {...sum} />
      )}
      <FigureRow title="Total" figureOf={once((player) => player.gross)} {...sum} />
      <FigureRow title="To par" figureOf={once((player) => formatToPar(player.toPar))} {...sum} />
      {grossAndNet && (
        <FigureRow title="Net" figureOf={once((player) => player.net ?? formatToPar(player.netToPar))} {...sum} />
      )}
      {points && <FigureRow title={points.name} figureOf={once(pointsOf)} {...sum} />}
    </Panel>
  );
}
