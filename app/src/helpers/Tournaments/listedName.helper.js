import { needsApproval } from '@golf-community/rules/tournaments/tournament';
import { dotted } from '../Common/wording.helper';
import { confirm } from '../Device/confirm.helper';
import { flightOf, handicapText, startText } from './tournament.helper';

/** Asks a golfer whether a name on the organiser's list is theirs. */
export const confirmListedName = (event, listed) =>
  confirm({
    title: `Are you ${listed.name}?`,
    message: `That name is on the organiser’s list: ${dotted([handicapText(listed), startText(flightOf(event, listed))])}. If it is you, you take that entry${needsApproval(event, listed) ? ' once the organiser approves' : ''}.`,
    confirmLabel: 'That’s me',
    cancelLabel: 'Not me',
  });
