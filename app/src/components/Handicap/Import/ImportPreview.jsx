import { formatHandicap } from '@golf-community/rules/common/format';
import { useState } from 'react';
import { formatDate } from '../../../helpers/Common/calendar.helper';
import { counted, dotted, grouped } from '../../../helpers/Common/wording.helper';
import { placeOf } from '../../../helpers/Courses/courseText.helper';
import { Button, ChipChoice, ListRow, Notice, RowGroup, Section, Sheet, StatTiles, Text } from '../../Common';
import { UNNAMED } from './ImportQuestions';

const FATES = {
  submitted: { title: 'Count for your index', icon: 'check', tint: 'good' },
  estimate: {
    title: 'Count for your WHS estimate',
    subtitle: 'Totals, nines and cards with no pars',
    icon: 'check',
    tint: 'accent',
  },
  kept: {
    title: 'Kept, to complete later',
    subtitle: 'Most need a rating or a hole',
    icon: 'history',
    tint: 'warning',
  },
  duplicate: { title: 'Already there', icon: 'content-duplicate', tint: 'neutral' },
  left_out: { title: 'Left out', icon: 'close', tint: 'bad' },
};

const ROWS_AT_A_TIME = 20;

const fateOf = ({ outcome, inEstimate }) => (outcome === 'kept' && inEstimate ? 'estimate' : outcome);

export function ImportTotals({ rows }) {
  const rounds = rows.filter(({ outcome }) => outcome !== 'left_out');
  const courses = new Set(rounds.map(({ courseName }) => courseName)).size;
  const years = rounds.map(({ date }) => date.slice(0, 4)).sort();
  return (
    <StatTiles
      stats={[
        { label: rounds.length === 1 ? 'Round' : 'Rounds', value: grouped(rounds.length) },
        { label: courses === 1 ? 'Course' : 'Courses', value: courses },
        { label: 'Since', value: years[0] },
      ]}
    />
  );
}

function SomeRows({ items, children }) {
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  return (
    <>
      <RowGroup>{items.slice(0, shown).map(children)}</RowGroup>
      {items.length > shown && (
        <Button kind="quiet" label="Show more" onPress={() => setShown(shown + ROWS_AT_A_TIME)} />
      )}
    </>
  );
}

function Fates({ rows }) {
  const [opened, open] = useState(null);
  const rowsOf = (fate) => rows.filter((row) => fateOf(row) === fate);
  return (
    <>
      <RowGroup>
        {Object.keys(FATES)
          .filter((fate) => rowsOf(fate).length > 0)
          .map((fate) => (
            <ListRow key={fate} {...FATES[fate]} value={grouped(rowsOf(fate).length)} onPress={() => open(fate)} />
          ))}
      </RowGroup>
      {opened && (
        <Sheet title={FATES[opened].title} onClose={() => open(null)}>
          <SomeRows items={rowsOf(opened)}>
            {({ sheet, number, note, date, courseName, holes, gross }) => (
              <ListRow
                key={`${sheet} ${number}`}
                title={courseName ?? 'No course'}
                subtitle={[dotted([sheet, `Row ${number}`, date && formatDate(date), holes === 9 && '9 holes']), note]
                  .filter(Boolean)
                  .join('\n')}
                value={gross}
              />
            )}
          </SomeRows>
        </Sheet>
      )}
    </>
  );
}

function IndexAfter({ rows, handicapIndex, whsIndex }) {
  const figure = (name, index) => index !== null && `With these rounds your ${name} will be ${formatHandicap(index)}.`;
  const message =
    (rows.some((row) => row.outcome === 'submitted') && figure('index', handicapIndex)) ||
    (rows.some((row) => row.inEstimate) && figure('WHS estimate', whsIndex));
  return message ? <Notice message={message} /> : null;
}

function ChangeRow(row) {
  return (
    <ListRow
      {...row}
      trailing={
        <Text variant="label" tone="accent">
          Change
        </Text>
      }
    />
  );
}

export function ChosenPlayer({ player, ...row }) {
  const title = [player].flat().filter(Boolean).join(', ') || UNNAMED;
  return (
    <RowGroup>
      <ChangeRow {...row} icon="account-outline" label="Change player" title={title} />
    </RowGroup>
  );
}

/** What would become of a file's rounds, and what was taken for what. `importing` is `useRoundsImport`'s. */
export default function ImportPreview({ importing: { report, request, isSaving, ...change } }) {
  return (
    <>
      <IndexAfter {...report} />
      <Fates rows={report.rows} />
      {report.sheets.length > 1 && !isSaving && (
        <ChipChoice
          label="Sheet"
          options={[{ label: 'All sheets' }, ...report.sheets.map((name) => ({ value: name, label: name }))]}
          value={request.sheet}
          onChange={change.chooseSheet}
        />
      )}
      {report.courses.length > 0 && (
        <Section title="Courses">
          <SomeRows items={report.courses}>
            {(named) => (
              <ChangeRow
                key={named.name}
                disabled={isSaving}
                label={`Change ${named.name || 'the course'}`}
                title={named.course?.name ?? (named.name || 'No course')}
                subtitle={dotted([
                  counted(named.rounds, 'round'),
                  named.course ? placeOf(named.course) : 'Not a listed course',
                ])}
                onPress={() => change.changeCourse(named)}
              />
            )}
          </SomeRows>
        </Section>
      )}
    </>
  );
}
