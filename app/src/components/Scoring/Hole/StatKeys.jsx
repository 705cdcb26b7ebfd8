import { STAT_FIELDS } from '@golf-community/rules/round/holeScore';
import { useMemo } from 'react';
import { View } from 'react-native';
import useSteadyHandler from '../../../hooks/Scoring/useSteadyHandler';
import layout from '../../../styles/Common/layout.styles';
import styles from '../../../styles/Scoring/holeEntry.styles';
import { Text } from '../../Common';
import NumberRow from './NumberRow';
import ScoreKey from './ScoreKey';

const LIKELY = { putts: [0, 1, 2, 3, 4], penalties: [1] };
const ANSWERS = {
  fairway: { title: 'fairway', hit: 'hit', miss: 'miss' },
  gir: { title: 'green in regulation', hit: true, miss: false },
};
const SIDES = { left: 'Left', right: 'Right' };
const statKind = () => 'stat';

function Stat({ title, style, children }) {
  return (
    <View style={style}>
      <Text
        aria-hidden
        variant="tag"
        tone="second"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.statTitle}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

function NoFairway({ name }) {
  return (
    <View style={styles.keys}>
      <View accessible role="img" aria-label={`${name}, fairway: not applicable on a par 3`} style={styles.keyTarget}>
        <View style={[styles.key, styles.statKey, styles.fixedKey]}>
          <Text variant="label" tone="second" maxFontSizeMultiplier={1.3}>
            N/A
          </Text>
        </View>
      </View>
    </View>
  );
}

function MissedSide({ name, side, ...key }) {
  return (
    <View style={styles.missedSide}>
      <View role="radiogroup" aria-label={`Side of ${name}’s miss`} style={[styles.keys, styles.sideKeys]}>
        {Object.entries(SIDES).map(([value, text]) => (
          <ScoreKey
            key={value}
            {...key}
            {...{ value, text }}
            kind="stat"
            label={`${name}, missed ${value}`}
            chosen={side === value}
          />
        ))}
      </View>
      <Text aria-hidden variant="caption" tone="third" fill maxFontSizeMultiplier={1.3}>
        Which side? Optional
      </Text>
    </View>
  );
}

/** Putts, fairway, green and penalties. Tapping a chosen one again leaves it unrecorded. */
export default function StatKeys({ name, par, score, puttsOnly, disabled, onChange }) {
  const toggle = useSteadyHandler((field, value) => onChange({ [field]: value === score[field] ? null : value }));
  const toggles = useMemo(
    () => Object.fromEntries(STAT_FIELDS.map((field) => [field, (value) => toggle(field, value)])),
    [toggle],
  );

  const count = (field) => (
    <NumberRow
      {...{ field, name, disabled }}
      likely={LIKELY[field]}
      value={score[field]}
      kindOf={statKind}
      onChoose={toggles[field]}
      onClear={() => onChange({ [field]: null })}
    />
  );

  function hitOrMiss(field) {
    const { title, hit, miss } = ANSWERS[field];
    const key = { kind: 'stat', disabled, onPress: toggles[field] };
    return (
      <View role="radiogroup" aria-label={`${name}’s ${title}`} style={styles.keys}>
        <ScoreKey {...key} value={hit} text="Hit" label={`${name}, ${title} hit`} chosen={score[field] === hit} />
        <ScoreKey {...key} value={miss} text="Miss" label={`${name}, ${title} missed`} chosen={score[field] === miss} />
      </View>
    );
  }

  const putts = <Stat title="Putts">{count('putts')}</Stat>;
  if (puttsOnly) return putts;
  return (
    <>
      {putts}
      <View style={styles.keys}>
        <Stat title="Fairway" style={layout.fill}>
          {par === 3 ? <NoFairway name={name} /> : hitOrMiss('fairway')}
        </Stat>
        <Stat title="Green in reg." style={layout.fill}>
          {hitOrMiss('gir')}
        </Stat>
        <Stat title="Penalties" style={layout.fill}>
          {count('penalties')}
        </Stat>
      </View>
      {par !== 3 && score.fairway === 'miss' && (
        <MissedSide {...{ name, disabled }} side={score.fairwaySide} onPress={toggles.fairwaySide} />
      )}
    </>
  );
}
