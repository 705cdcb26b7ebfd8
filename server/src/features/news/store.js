import { PAGE_SIZE, pageOf } from '../../http/paging.js';
import { conflict, found, invalid } from '../../http/refusals.js';

const COLUMNS = 'id, type, category, title, body, media_urls, options, published_at, sample';

export async function listNews(db, { category = null, type = null, cursor: [before = 'infinity', beforeId = null] }) {
  const rows = await db.all(
    `select ${COLUMNS}, jsonb_build_array(published_at, id) as page_key from news_items
     where published_at <= now() and (published_at, id) < ($3::timestamptz, $4::uuid)
       and ($1::text is null or category = $1) and ($2::text is null or type = $2)
     order by published_at desc, id desc limit $5`,
    [category, type, before, beforeId, PAGE_SIZE + 1],
  );
  return pageOf(rows);
}

async function findPublished(db, itemId, type = null) {
  const item = await db.one(
    `select ${COLUMNS} from news_items where id = $1 and published_at <= now() and ($2::text is null or type = $2)`,
    [itemId, type],
  );
  return found(item, type ?? 'news item');
}

async function countVotes(db, poll) {
  const rows = await db.all('select choice, count from poll_counts where item_id = $1', [poll.id]);
  return poll.options.map((_, choice) => rows.find((row) => row.choice === choice)?.count ?? 0);
}

const questionsOf = (db, quizId) =>
  db.all('select prompt, options, answer from quiz_questions where item_id = $1 order by number', [quizId]);

/** A poll's counts go only to those who have voted, and a quiz's answers to nobody. */
export async function readNewsItem(db, userId, itemId) {
  const item = await findPublished(db, itemId);
  const own = (table) => db.one(`select * from ${table} where item_id = $1 and user_id = $2`, [itemId, userId]);
  if (item.type === 'poll') {
    const vote = await own('poll_votes');
    return vote ? { ...item, myChoice: vote.choice, counts: await countVotes(db, item) } : item;
  }
  if (item.type === 'quiz') {
    const questions = (await questionsOf(db, itemId)).map(({ prompt, options }) => ({ prompt, options }));
    return { ...item, questions, bestScore: (await own('quiz_attempts'))?.score ?? null };
  }
  return item;
}

export async function castVote(db, userId, pollId, choice) {
  const poll = await findPublished(db, pollId, 'poll');
  if (choice >= poll.options.length) throw invalid("Choose one of the poll's options.");
  const isFirst = await db.run(
    'insert into poll_votes (item_id, user_id, choice) values ($1, $2, $3) on conflict do nothing',
    [pollId, userId, choice],
  );
  const counts = await countVotes(db, poll);
  if (!isFirst) throw conflict('already_voted', 'You have already voted in this poll.', { counts });
  return { counts };
}

export async function markQuiz(db, userId, quizId, answers) {
  await findPublished(db, quizId, 'quiz');
  const questions = await questionsOf(db, quizId);
  if (answers.length !== questions.length || questions.some(({ options }, at) => answers[at] >= options.length)) {
    throw invalid('Choose one answer for each question.');
  }
  const score = questions.filter(({ options, answer }, at) => options[answers[at]] === answer).length;
  const best = await db.one(
    `insert into quiz_attempts (item_id, user_id, score) values ($1, $2, $3)
     on conflict (item_id, user_id) do update set score = greatest(quiz_attempts.score, $3) returning score`,
    [quizId, userId, score],
  );
  return { score, outOf: questions.length, bestScore: best.score };
}
