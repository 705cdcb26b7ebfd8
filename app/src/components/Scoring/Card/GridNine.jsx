import { totalOf } from '@golf-community/rules/courses/scorecard';
import { hasStopped, holeOn, runningScore, scoreOn, strokesOver } from '@golf-community/rules/round/cardProgress';
import { View } from 'react-native';
import { counted, dotted } from '../../../helpers/Common/wording.helper';
import { pickUpsText, pointsText, spokenScore, totalText } from '../../../helpers/Scoring/cardText.helper';
import styles from '../../../styles/Scoring/scoreGrid.styles';
import { Row, Tappable, Text } from '../../Common';
import ScoreMark from './ScoreMark';

const SMALL = { figures: true, maxFontSizeMultiplier: 1.15, numberOfLines: 1 };

function FigureLine({ figures, sum, style, ...text }) {
  return (
    <View aria-hidden style={[styles.line, style]}>
      {[...figures, sum].map((figure, at) => (
        <View key={at} style={at < figures.length ? styles.cell : styles.sumCell}>
          <Text {...SMALL} {...text}>
            {figure}
          </Text>
        </View>
      ))}
    </View>
  );
}

function ParLine({ holes }) {
  const pars = holes.map((hole) => hole.par);
  const sum = `Par ${totalOf(holes, 'par')}`;
  return <FigureLine figures={pars} sum={sum} variant="caption" tone="second" style={styles.pars} />;
}

function ScoreLine({ player, numbers, label, onPressHole }) {
  const strokes = strokesOver(player, numbers) ?? '–';
  const cell = (number) => {
    const score = scoreOn(player, number);
    const { received } = holeOn(player, number);
    const spoken = `${player.name}, hole ${number}: ${spokenScore(score, received)}`;
    const mark = <ScoreMark score={score} received={received} />;
    return onPressHole ? (
      <Tappable key={number} label={spoken} onPress={() => onPressHole(number, player)} style={styles.cell}>
        {mark}
      </Tappable>
    ) : (
      <View key={number} accessible role="img" aria-label={spoken} style={styles.cell}>
        {mark}
      </View>
    );
  };

  return (
    <View style={[styles.line, styles.scores]}>
      {numbers.map(cell)}
      <View accessible role="img" aria-label={`${player.name}, ${label}: ${strokes}`} style={styles.sumCell}>
        <Text variant="strong" {...SMALL} style={styles.sum}>
          {strokes}
        </Text>
      </View>
    </View>
  );
}

function totalLabel(player, game) {
  const line = hasStopped(player) ? player : { ...player, ...runningScore(player) };
  const holes = line.thru - (line.gross === null || pointsText(line, game) ? 0 : (line.pickUps ?? 0));
  const total = `Total ${totalText(line, game).replace('No total', '–')}`;
  return dotted([
    holes < line.tee.holes.length ? `${total} for ${counted(holes, 'hole')}` : total,
    pickUpsText(line.pickUps),
  ]);
}

/** Nine holes across. Names sit above their scores, which leaves room for the marks on the narrowest phone. */
export default function GridNine({ numbers, label, players, game, showsTotal, onPressHole }) {
  const holesOf = (player) => numbers.map((number) => holeOn(player, number));
  const hasOwnPars = (player) => holesOf(player).some((hole) => hole.par !== holeOn(players[0], hole.number).par);

  return (
    <View>
      <FigureLine figures={numbers} sum={label} variant="tag" tone="onDark" style={styles.numbers} />
      <ParLine holes={holesOf(players[0])} />
      {players.map((player) => (
        <View key={player.id} style={styles.player}>
          <Row wrap spread style={styles.name}>
            <Text variant="tag" tone="second" numberOfLines={1}>
              {player.name}
            </Text>
            {showsTotal && player.thru > 0 ? (
              <Text variant="tag" figures>
                {totalLabel(player, game)}
              </Text>
            ) : null}
          </Row>
          <ScoreLine player={player} numbers={numbers} label={label} onPressHole={onPressHole} />
          {hasOwnPars(player) && <ParLine holes={holesOf(player)} />}
        </View>
      ))}
    </View>
  );
}
