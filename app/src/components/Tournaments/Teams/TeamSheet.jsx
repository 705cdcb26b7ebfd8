import { teamSchema } from '@golf-community/rules/schemas/tournament';
import { freeTeamNames, isPlaying } from '@golf-community/rules/tournaments/teams';
import { useController } from 'react-hook-form';
import { dotted } from '../../../helpers/Common/wording.helper';
import { placesLeft, teamFacts, withoutTeam } from '../../../helpers/Tournaments/teams.helper';
import { handicapText } from '../../../helpers/Tournaments/tournament.helper';
import { useSchemaForm } from '../../../hooks/Common/useSchemaForm';
import { useTournamentWrite } from '../../../hooks/Tournaments/useTournaments';
import { Text } from '../../Common';
import { FormField, FormSheet } from '../../Common/Form';
import TickList from '../Entries/TickList';

const NEW_TEAM = teamSchema.extend({ entryIds: teamSchema.shape.entryIds.min(1, 'Tick at least one player.') });

/** Names a team and ticks its players. Without a `team`, it makes a new one. */
export default function TeamSheet({ event, team = [], onSaved, onClose }) {
  const was = team[0]?.team;
  const form = useSchemaForm(was ? teamSchema : NEW_TEAM, {
    name: was ?? freeTeamNames(event.entries, 1)[0],
    was,
    entryIds: team.map(({ id }) => id),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'entryIds' });
  const save = useTournamentWrite('putTeam', event.id);
  const ticked = event.entries.filter(({ id }) => field.value.includes(id));
  const options = [...new Set([...team, ...withoutTeam(event), ...event.entries.filter(isPlaying)])].map((entry) => ({
    id: entry.id,
    title: entry.name,
    subtitle: dotted([handicapText(entry), entry.team && entry.team !== was && `In ${entry.team}`]),
    fits: placesLeft(event, ticked) > 0,
  }));

  return (
    <FormSheet
      title={was ? 'Edit the team' : 'New team'}
      form={form}
      saveLabel={was && ticked.length === 0 ? 'Break up the team' : 'Save the team'}
      onSave={(saved) => save.mutateAsync(saved).then(() => onSaved?.(saved.entryIds))}
      onClose={onClose}
    >
      <FormField form={form} name="name" label="Team name" autoCapitalize="words" maxLength={60} />
      <Text variant="small" tone={fieldState.error ? 'bad' : 'second'} aria-live="polite">
        {fieldState.error?.message ?? (ticked.length > 0 ? teamFacts(event, ticked) : 'Tick its players.')}
      </Text>
      <TickList options={options} value={field.value} onChange={field.onChange} />
    </FormSheet>
  );
}
