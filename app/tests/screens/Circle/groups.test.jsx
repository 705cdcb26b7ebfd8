import { screen, waitFor } from '@testing-library/react-native';
import { answerDialog, fillIn, makeFriends, makeGolfer, press, renderApp } from '../../support/app';

async function anasGroup(settings) {
  const [ana, ben] = [await makeGolfer('Ana Lind'), await makeGolfer('Ben Okafor')];
  const { id } = await ana.post('/groups', { name: 'Dawn Patrol', ...settings });
  return { id, path: `/groups/${id}`, ana, ben };
}

test("a group's member count keeps up with its list of members", async () => {
  const { path, ana, ben } = await anasGroup({ open: true });
  await renderApp({ golfer: ana, path });
  await screen.findByText('1 member');
  await ben.post(`${path}/join`);
  await press('Members', 'radio');
  await screen.findByText('Ben Okafor');
  expect(await screen.findByText('2 members')).toBeOnTheScreen();
});

test("the owner deletes a member's post, removes them and renames the group", async () => {
  const { id, path, ana, ben } = await anasGroup({ open: true });
  await ben.post(`${path}/join`);
  await ben.post('/posts', { groupId: id, text: 'Cheap clubs' });
  await renderApp({ golfer: ana, path });
  await press("Delete Ben Okafor's post");
  await answerDialog('Delete');
  await screen.findByText('No posts yet');

  await press('Members', 'radio');
  await press('Remove Ben Okafor');
  await answerDialog('Remove');
  await screen.findByText('1 member');

  await press('Group settings');
  await fillIn('Group name', 'Dusk Patrol');
  await press('Save');
  await waitFor(async () =>
    expect(await ben.get(path)).toMatchObject({ name: 'Dusk Patrol', open: true, joined: false }),
  );
});

test('an invited friend finds the group among their own, and accepts', async () => {
  const { path, ana, ben } = await anasGroup();
  await makeFriends(ana, ben);
  await renderApp({ golfer: ana, path });
  await press('Members', 'radio');
  await press('Invite friends');
  await press('Ben Okafor', 'checkbox');
  await press('Send invitation');
  await screen.findByText('1 friend invited');
  await press('Requests and invitations');
  await screen.findByRole('button', { name: 'Cancel invitation to Ben Okafor' });

  await renderApp({ golfer: ben, path: 'groups' });
  await press(/Dawn Patrol/);
  await press('Accept invitation');
  expect(await screen.findByText('2 members')).toBeOnTheScreen();
});
