import { formatHandicap } from '@golf-community/rules/common/format';
import { useState } from 'react';
import { formatDate } from '../../../helpers/Common/calendar.helper';
import { dotted } from '../../../helpers/Common/wording.helper';
import { Button, ListRow, Notice, RowGroup, Section } from '../../Common';

const IMPORT_OUTCOMES = {
  left_out: { label: 'Left out', icon: 'close', tint: 'bad' },
  kept: { label: 'History only', icon: 'history', tint: 'warning' },
  submitted: { label: 'For handicap', icon: 'check', tint: 'good' },
  duplicate: { label: 'Duplicates', icon: 'content-duplicate', tint: 'neutral' },
};

const ROWS_AT_A_TIME = 20;

export default function ImportPreview({ report: { rows, handicapIndex } }) {
  const changesIndex = handicapIndex !== null && rows.some((row) => row.outcome === 'submitted');
  return (
    <>
      {changesIndex && <Notice message={`With these rounds your index will be ${formatHandicap(handicapIndex)}.`} />}
      {Object.entries(IMPORT_OUTCOMES).map(([outcome, look]) => (
        <OutcomeRows key={outcome} {...look} rows={rows.filter((row) => row.outcome === outcome)} />
      ))}
    </>
  );
}

function OutcomeRows({ label, rows, ...disc }) {
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  if (rows.length === 0) return null;
  return (
    <Section title={`${label} (${rows.length})`}>
      <RowGroup>
        {rows.slice(0, shown).map(({ number, note, date, courseName, town, gross }) => (
          <ListRow
            key={number}
            {...disc}
            title={courseName ?? 'No course'}
            subtitle={[dotted([`Row ${number}`, date && formatDate(date), town]), note].filter(Boolean).join('\n')}
            value={gross}
          />
        ))}
      </RowGroup>
      {rows.length > shown && (
        <Button kind="quiet" label="Show more" onPress={() => setShown(shown + ROWS_AT_A_TIME)} />
      )}
    </Section>
  );
}
