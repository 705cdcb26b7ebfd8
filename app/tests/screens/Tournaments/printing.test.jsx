import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SAMPLE_COURSE_ID } from '../../../../e2e/support/cards';
import { makeGolfer, press, renderApp } from '../../support/app';

test('a paper goes to the share sheet as a PDF of the chosen size, and a refusal says why', async () => {
  const organiser = await makeGolfer('Olga Berg');
  const { teeSets } = await organiser.get(`/courses/${SAMPLE_COURSE_ID}`);
  const details = { name: 'Sample Cup', date: '2020-06-05', format: 'stroke' };
  const { id } = await organiser.post('/tournaments', {
    ...details,
    courseId: SAMPLE_COURSE_ID,
    teeSetId: teeSets[0].id,
  });
  const url = `/tournaments/${id}`;
  const { items } = await organiser.post(`${url}/entries`, { players: [{ name: 'Bob Roy' }] });
  await organiser.post(`${url}/draw`, { start: 'interval', time: '08:00' });

  await renderApp({ golfer: organiser, path: `${url}/print` });
  await screen.findByText('There are no scores yet.');
  await press('Letter', 'radio');
  await press(/^Scorecards/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[uri, { mimeType }]] = shareAsync.mock.calls;
  expect([uri, mimeType]).toEqual(['file:///cache/Sample Cup - Scorecards.pdf', 'application/pdf']);
  expect(new TextDecoder().decode(await new File(uri).bytes())).toMatch(/^%PDF-.*MediaBox \[0 0 612 792\]/s);

  await organiser.patch(`${url}/entries/${items[0].id}`, { status: 'withdrawn' });
  await press(/^Cart signs/);
  await screen.findByText('Make the flights first.');
});
