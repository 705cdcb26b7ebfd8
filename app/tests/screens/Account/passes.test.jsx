import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { teeOff } from '../../../../e2e/support/cards';
import { KEPT_ROUND_KEYS } from '../../../src/hooks/Scoring/useKeptRounds';
import { queryClient } from '../../../src/services/Common/cache.service';
import { answerDialog, fillIn, guest, makeGolfer, press, renderApp, setAirplaneMode } from '../../support/app';
import { followLink } from '../../support/device/links';

const SECOND_CARD = { role: 'score', card: 2 };

/** Olga on card 1, and the guest Gus on card 2. */
async function groupRound() {
  const olga = await makeGolfer('Olga');
  const round = await teeOff(olga, { mode: 'group', players: [olga, { guestName: 'Gus', card: 2 }] });
  const url = `/rounds/${round.id}`;
  const strokesOfGus = async () => (await round.live()).players[1].holes.map((hole) => hole.strokes);
  return {
    olga,
    round,
    url,
    newLink: async (job = SECOND_CARD) => `pass#${(await olga.post(`${url}/passes`, job)).secret}`,
    gusHas: (strokes) => waitFor(async () => expect(await strokesOfGus()).toEqual(strokes)),
  };
}

async function markGus(number, strokes) {
  await press(`Gus, strokes ${strokes}`, 'radio');
  await press(`Save hole ${number}`);
  await screen.findByText(`Hole ${number + 1}`);
}

async function signIn({ email, password }) {
  await fillIn('Email', email);
  await fillIn('Password', password);
  await press('Sign in');
}

/** Gus saves a hole and taps another with no signal, and meanwhile his link is ended. */
async function strandGus({ olga, url, newLink }) {
  await renderApp({ path: await newLink() });
  await press('I’m Gus');
  // Were his name still unsent, it would go under the next link, which would then not ask for it.
  await screen.findByRole('radio', { name: 'Gus, strokes 5' });
  await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).not.toContain('outbox:'));
  await setAirplaneMode(true);
  await markGus(1, 5);
  await press('Gus, strokes 4', 'radio');
  await olga.delete(`${url}/passes`);
  await setAirplaneMode(false);
  await screen.findByText(/^This phone is keeping 1 unsent hole\./);
}

test('a visitor’s score clashes under their name, and their card opens again with no signal', async () => {
  const { round, newLink, gusHas } = await groupRound();
  const path = await newLink();
  await renderApp({ path });
  await press('I’m Gus');
  await press('Gus, strokes 6', 'radio');
  await round.score([1], [null, 0]);
  await press('Save hole 1');
  await press('Open hole 1');
  expect(Object.values((await round.live()).authors).sort()).toEqual(['Gus (by link)', 'Olga']);
  await press('6, entered by you');
  await gusHas([6]);

  await setAirplaneMode(true);
  await renderApp({ path });
  await screen.findByRole('radio', { name: 'Gus, strokes 6', checked: true });
  await press('Back');
  expect(await screen.findByText('Opened by link')).toBeOnTheScreen();
  expect(screen.getByText('Sign in to keep score')).toBeOnTheScreen();
});

test('holes and taps left by an ended link go under a new one', async () => {
  const day = await groupRound();
  await strandGus(day);
  await followLink(await day.newLink(), `${process.env.EXPO_PUBLIC_API_URL}/app/`);
  await press('I’m Gus');
  await press('Save hole 2');
  await day.gusHas([5, 4]);
  expect(Object.values((await day.round.live()).authors)).toEqual(['Gus (by link)']);
});

test('they also go under an account that may score the card, and the visitor leaves nothing behind', async () => {
  const day = await groupRound();
  await strandGus(day);
  const visitorId = JSON.parse(await AsyncStorage.getItem('session-user')).id;
  await press('Sign in to your account');
  await signIn(day.olga);
  await day.gusHas([5]);
  const visitorsRows = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.includes(visitorId));
  await waitFor(async () => expect(await visitorsRows()).toEqual([]));
});

test('a golfer who is signed in scores by link as themselves', async () => {
  const [{ round, newLink, gusHas }, hana] = [await groupRound(), await makeGolfer('Hana')];
  await renderApp({ golfer: hana, path: await newLink() });
  await markGus(1, 5);
  await gusHas([5]);
  expect((await round.live()).authors).toEqual({ [hana.id]: 'Hana' });
});

test('a watcher signs in and claims their line, which the owner approves', async () => {
  const [{ olga, round, url, newLink }, gustav] = [await groupRound(), await makeGolfer('Gustav')];
  await renderApp({ path: await newLink({ role: 'watch' }) });
  await press('I have one');
  await signIn({ ...gustav, password: 'not my password' });
  await screen.findByRole('alert');
  await signIn(gustav);
  await press('Choose my name');
  await screen.findByText('Which player are you?');
  fireEvent.press(screen.getAllByRole('radio', { name: 'Gus' }).at(-1));
  await screen.findByText(/It is yours once the round’s owner approves/);

  await renderApp({ golfer: olga, path: url });
  await press('Approve: Gustav as Gus');
  await waitFor(async () => expect((await round.live()).players[1].userId).toBe(gustav.id));
  await act(() => queryClient.refetchQueries({ queryKey: KEPT_ROUND_KEYS.all }));
  expect(await screen.findByRole('radio', { name: 'Gustav' })).toBeOnTheScreen();
});

test('the owner sends a card’s link from the round menu, and ends it', async () => {
  const { olga, round } = await groupRound();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderApp({ golfer: olga, path: round.path });
  await press('Round menu');
  await press(/^Share by link/);
  await press('Score card 2', 'radio');
  await screen.findByText('Scan to score for Gus');
  await press('Send the link');
  const [, secret] = share.mock.lastCall[0].message.split('#');
  expect((await guest.post('/auth/pass', { secret })).pass).toMatchObject(SECOND_CARD);

  await press('End the link');
  await answerDialog('End it');
  await screen.findByText('The link has ended');
  await followLink(`pass#${secret}`);
  expect(await screen.findByText('This link doesn’t open')).toBeOnTheScreen();
});
