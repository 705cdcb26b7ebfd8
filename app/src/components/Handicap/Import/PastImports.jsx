import { formatDate } from '../../../helpers/Common/calendar.helper';
import { counted, dotted } from '../../../helpers/Common/wording.helper';
import { confirm } from '../../../helpers/Device/confirm.helper';
import { useImportUndo, usePastImports } from '../../../hooks/Handicap/useRoundFiles';
import { Button, ListRow, QueryState, RowGroup, Section } from '../../Common';

function PastImport({ id, fileName, createdAt, rounds }) {
  const undoing = useImportUndo();

  async function undo() {
    const agreed = await confirm({
      title: 'Undo this import?',
      message: `This deletes ${counted(rounds, 'round')}, with any changes that you have made since.`,
      confirmLabel: 'Undo import',
      destructive: true,
    });
    if (agreed) undoing.mutate(id);
  }

  return (
    <ListRow
      title={fileName ?? 'A file of rounds'}
      subtitle={dotted([counted(rounds, 'round'), formatDate(createdAt)])}
      trailing={<Button compact kind="secondary" label="Undo" busy={undoing.isPending} onPress={undo} />}
    />
  );
}

export default function PastImports() {
  return (
    <QueryState query={usePastImports()} skeleton={null}>
      {({ items }) =>
        items.length > 0 && (
          <Section title="Earlier imports">
            <RowGroup>
              {items.map((item) => (
                <PastImport key={item.id} {...item} />
              ))}
            </RowGroup>
          </Section>
        )
      }
    </QueryState>
  );
}
