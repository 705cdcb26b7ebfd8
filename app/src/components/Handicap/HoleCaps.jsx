import styles from '../../styles/Handicap/handicap.styles';
import { Panel, Row, Section, Text } from '../Common';

const HEADINGS = ['Hole', 'Par', 'SI', 'Cap', 'Score', 'Counts'];

function Line({ cells, variant = 'small', tone, style, label }) {
  return (
    <Row gap="none" accessible aria-label={label} style={[styles.holeLine, style]}>
      {cells.map((cell, column) => (
        <Text key={column} variant={variant} tone={tone} fill centred figures maxFontSizeMultiplier={1.2}>
          {cell}
        </Text>
      ))}
    </Row>
  );
}

export default function HoleCaps({ round, holes }) {
  return (
    <Section title="Hole by hole">
      <Text variant="small" tone="third">
        {round.courseHandicap === null
          ? 'With no index yet, a hole counts at most par + 5.'
          : 'A hole counts at most net double bogey: par + 2 + the strokes that you get there, and never over par + 5.'}
      </Text>
      <Panel flush>
        <Line cells={HEADINGS} variant="tag" tone="second" style={styles.headLine} />
        {holes.map(({ number, par, strokeIndex, cap, strokes, counted }) => (
          <Line
            key={number}
            label={`Hole ${number}, par ${par}: ${strokes ?? 'picked up'}, cap ${cap}, counts ${counted}`}
            cells={[number, par, strokeIndex, cap, strokes ?? '✕', strokes > counted ? `↓ ${counted}` : counted]}
            {...(strokes !== counted && { variant: 'label', tone: 'warning', style: styles.cutLine })}
          />
        ))}
        <Line
          cells={['Total', round.par, '', '', round.gross ?? '—', round.adjustedGross]}
          variant="label"
          style={styles.headLine}
        />
      </Panel>
    </Section>
  );
}
