import { joinFormSchema } from '@golf-community/rules/schemas/tournament';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes.constants';
import { playingIndexOf } from '../../../helpers/Handicap/playingIndex.helper';
import { awaitsItsDay } from '../../../helpers/Tournaments/earlyStart.helper';
import useSession from '../../../hooks/Account/useSession';
import { useSchemaForm } from '../../../hooks/Common/useSchemaForm';
import { useOwnFlight } from '../../../hooks/Tournaments/useFlights';
import { useJoinTournament, useTournaments } from '../../../hooks/Tournaments/useTournaments';
import { Button, Notice, Panel, Section } from '../../Common';
import { FormField } from '../../Common/Form';
import HandicapField from '../../Handicap/HandicapField';
import EventRow from '../EventRow';

/** Joins with a code and opens the golfer's flight, or the event while they have none to play. */
export default function JoinByCode({ code = '' }) {
  const navigation = useNavigation();
  const { user } = useSession();
  const form = useSchemaForm(joinFormSchema, { joinCode: code.toUpperCase(), declaredIndex: '' });
  const join = useJoinTournament();
  const ownFlightIn = useOwnFlight();
  const current = useTournaments().items.filter((event) => event.status !== 'finished');

  function open(event) {
    const { roundId } = ownFlightIn(event);
    const opensCard = roundId && event.status !== 'finished' && !awaitsItsDay(event);
    navigation.replace(ROUTES.TOURNAMENT, { tournamentId: event.id });
    if (opensCard) navigation.navigate(ROUTES.HOLE_ENTRY, { roundId });
  }
  const submit = form.handleSubmit((entry) => join.mutate(entry, { onSuccess: open }));

  return (
    <>
      <Panel>
        <FormField
          form={form}
          name="joinCode"
          label="Join code"
          hint="Six letters and numbers, from the organiser"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={12}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        {playingIndexOf(user) === null && (
          <FormField
            form={form}
            name="declaredIndex"
            as={HandicapField}
            hint="You have no index here yet. Leave it blank to play off scratch."
            onSubmitEditing={submit}
          />
        )}
        {join.refusal ? <Notice tint="bad" message={join.refusal.message} /> : null}
        <Button label="Join" busy={join.isPending} onPress={submit} />
      </Panel>
      {current.length > 0 && (
        <Section title="Your tournaments">
          {current.map((event) => (
            <EventRow key={event.id} event={event} />
          ))}
        </Section>
      )}
      <Button
        kind="quiet"
        label="Run a tournament of your own"
        onPress={() => navigation.navigate(ROUTES.NEW_TOURNAMENT)}
      />
    </>
  );
}
