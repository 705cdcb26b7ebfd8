import { drawView } from '../drawView.js';

// prettier-ignore
const VIEWS = [
  { sky: ['#8fa9d6', '#ffd9b0'], sun: [230, 270], hills: ['#8d9bb0', '#41604f'], grass: '#5b8f5a', green: '#83b673', flagX: 520 },
  { sky: ['#4cacd5', '#d6eef8'], sun: [640, 90], hills: ['#7fb08f', '#27603a'], grass: '#4f9a55', green: '#86cb74', flagX: 400, water: '#5fb4dc' },
  { sky: ['#3c4478', '#f29a63'], sun: [600, 265], hills: ['#5a4f6e', '#243a34'], grass: '#35603f', green: '#56864f', flagX: 340 },
];

const ITEMS = [
  {
    type: 'album',
    category: 'events',
    title: 'From first light to last putt',
    body: 'Three greens on the longest day of the year: at dawn, at noon and at dusk.',
    mediaUrls: VIEWS.map(drawView),
  },
  {
    type: 'article',
    category: 'soft',
    title: 'Why a bad hole cannot wreck your handicap',
    body: 'For your handicap, no hole counts for more than net double bogey: par, plus two, plus any strokes that you receive there.\n\nSo a 9 on a par 4 where you get one stroke goes into your record as a 7. Write down the 9, and the app does the rest.',
  },
  {
    type: 'article',
    category: 'events',
    title: 'Run a Stableford for your friends',
    body: 'Stableford gives two points for a net par, one for a net bogey and three for a net birdie. Once you cannot score, you pick up, which keeps a big field moving.\n\nCreate a tournament from the Score tab and share its code.',
  },
  {
    type: 'video',
    category: 'pro_events',
    title: 'A long putt to win',
    body: 'Forty feet, breaking right, and dead weight.',
    mediaUrls: ['/samples/long-putt.mp4', drawView(VIEWS[1])],
  },
  {
    type: 'poll',
    category: 'soft',
    title: 'Which part of your game costs you most?',
    options: ['Driving', 'Approach play', 'Chipping', 'Putting'],
  },
  {
    type: 'quiz',
    category: 'soft',
    title: 'Three questions on the Rules',
    questions: [
      { prompt: 'How many clubs may you carry?', options: ['12', '14', '16'], answer: '14' },
      { prompt: 'How long may you search for a ball?', options: ['3 minutes', '5 minutes'], answer: '3 minutes' },
      { prompt: 'From what height do you drop a ball?', options: ['Shoulder', 'Waist', 'Knee'], answer: 'Knee' },
    ],
  },
];

export async function add(tx) {
  if (await tx.one('select id from news_items where sample limit 1')) return;
  for (const [
    age,
    { type, category, title, body = null, mediaUrls = [], options = [], questions = [] },
  ] of ITEMS.entries()) {
    const { id } = await tx.one(
      `insert into news_items (type, category, title, body, media_urls, options, published_at, sample)
       values ($1, $2, $3, $4, $5, $6, now() - make_interval(hours => $7), true) returning id`,
      [type, category, title, body, mediaUrls, options, age],
    );
    for (const [at, question] of questions.entries()) {
      await tx.run(
        'insert into quiz_questions (item_id, number, prompt, options, answer) values ($1, $2, $3, $4, $5)',
        [id, at + 1, question.prompt, question.options, question.answer],
      );
    }
  }
}

export async function remove(tx) {
  await tx.run('delete from news_items where sample');
}
