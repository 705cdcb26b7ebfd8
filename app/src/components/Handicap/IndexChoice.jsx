import { formatHandicap } from '@golf-community/rules/common/format';
import { ROUNDS_FOR_AN_INDEX } from '@golf-community/rules/handicap/handicap';
import { clubIndexFormSchema } from '@golf-community/rules/schemas/account';
import { useState } from 'react';
import { clubIndexAge, handicapAsTyped, holesToGo, INDEX_NAMES } from '../../helpers/Handicap/handicapText.helper';
import { useSaveProfile } from '../../hooks/Account/useAccount';
import useSession from '../../hooks/Account/useSession';
import { useSchemaForm } from '../../hooks/Common/useSchemaForm';
import { Button, ListRow, Notice, OptionRow, RowGroup, Section, Sheet, Text } from '../Common';
import { FormField } from '../Common/Form';
import HandicapField from './HandicapField';

const WHS_REASONS = {
  short_record: 'takes a stroke or two off a short record',
  exceptional_score: 'cuts further after an exceptional score',
  limited_rise: 'slows a rise above the year’s low',
};

function aboutEstimate({ whs, whsEstimate }) {
  if (!whsEstimate) return `Counts totals and nines too. Needs ${holesToGo(whs)}`;
  return ['Counts totals and nines too', ...whsEstimate.reasons.map((reason) => WHS_REASONS[reason])].join(', and ');
}

function ClubIndexSheet({ onClose }) {
  const form = useSchemaForm(clubIndexFormSchema, { clubIndex: handicapAsTyped(useSession().user.clubIndex) });
  const save = useSaveProfile();
  const submit = form.handleSubmit((changes) => save.mutate(changes, { onSuccess: onClose }));
  return (
    <Sheet
      title="Your club index"
      onClose={onClose}
      footer={<Button label="Save" busy={save.isPending} onPress={submit} />}
    >
      {save.refusal && <Notice tint="bad" message={save.refusal.message} />}
      <Text tone="second">The official one, from your club or golf association. New rounds will play off it.</Text>
      <FormField
        form={form}
        name="clubIndex"
        as={HandicapField}
        label="Club index"
        hint="Such as 11.4 or +1.2. Leave it blank for none."
        autoFocus
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

/** The golfer's three `figures` in a line each, as the choice of which one games use. */
export default function IndexChoice({ record, figures, inUse }) {
  const { user } = useSession();
  const save = useSaveProfile();
  const [isTyping, setTyping] = useState(false);
  const typeClubIndex = () => setTyping(true);
  const about = {
    club: figures.club === null ? 'Add your official one' : clubIndexAge(user),
    app:
      figures.app === null
        ? `Needs ${ROUNDS_FOR_AN_INDEX} submitted 18-hole cards`
        : 'From your submitted 18-hole cards',
    whs: aboutEstimate(record),
  };

  function row([source, title]) {
    if (figures[source] === null) {
      return (
        <ListRow
          key={source}
          title={title}
          subtitle={about[source]}
          onPress={source === 'club' ? typeClubIndex : undefined}
        />
      );
    }
    return (
      <OptionRow
        key={source}
        title={`${title}: ${formatHandicap(figures[source])}`}
        subtitle={about[source]}
        chosen={source === inUse}
        onPress={() => save.mutate({ chosenIndex: source })}
      />
    );
  }

  return (
    <Section title="Games use" action={figures.club !== null && { label: 'Edit club index', onPress: typeClubIndex }}>
      <RowGroup>{Object.entries(INDEX_NAMES).map(row)}</RowGroup>
      <Text variant="small" tone="third">
        The app’s figures are not an official Handicap Index. A club or golf association issues those.
      </Text>
      {isTyping && <ClubIndexSheet onClose={() => setTyping(false)} />}
    </Section>
  );
}
