import { holdTo, LIMITS } from '@golf-community/rules/common/limits';
import { totalOf } from '../../db/functions/common/limits.js';
import { invalid, Refusal } from '../../http/refusals.js';
import { nameIn } from './names.js';

const WAITING = `audience = 'private' and post_id is null`;

const uploadGone = () => new Refusal(400, 'upload_gone', 'That upload is no longer here. Attach it again.');

export async function insertMedia(db, { name, kind, width, height, bytes, uploaderId }) {
  const { link } = await db.one(
    `insert into media (name, kind, width, height, bytes, uploader_id, audience) values ($1, $2, $3, $4, $5, $6, $7)
     returning media_link(name) as link`,
    [name, kind, width, height, bytes, uploaderId, uploaderId ? 'private' : 'public'],
  );
  return uploaderId ? link : `/media/${name}`;
}

/** Asked before an upload of about this many bytes is read, so that one with no room is refused at once. */
export async function refuseWithoutRoom(db, userId, bytes) {
  const { count } = await db.one(
    `select count(*), hold_to_limit('mediaMegabytes', ${totalOf('mediaMegabytes', '$1')} + $2 / 2 ^ 20)
     from media where uploader_id = $1 and ${WAITING}`,
    [userId, bytes],
  );
  holdTo(LIMITS.waitingUploads, count + 1);
}

/** Gives the golfer's waiting uploads to a post, in order, and answers their kinds. */
export async function attachMedia(tx, userId, postId, urls) {
  const attached = await tx.all(
    `update media set post_id = $2, position = array_position($3, name)
     where name = any($3::text[]) and uploader_id = $1 and ${WAITING} returning kind`,
    [userId, postId, urls.map(nameIn)],
  );
  if (attached.length < urls.length) throw uploadGone();
  return attached.map(({ kind }) => kind);
}

/** Makes these the photos of a tip or review, named by its `column` in `media`. Any it had besides are left for the sweep. */
export async function setCoursePhotos(tx, userId, column, holderId, urls) {
  const names = urls.map(nameIn);
  await tx.run(`update media set uploader_id = null where ${column} = $1 and name <> all($2)`, [holderId, names]);
  const attached = await tx.all(
    `update media set audience = 'course', ${column} = $2, position = array_position($3, name)
     where name = any($3::text[]) and uploader_id = $1 and (${WAITING} or ${column} = $2) returning kind`,
    [userId, holderId, names],
  );
  if (attached.length < urls.length) throw uploadGone();
  if (attached.some(({ kind }) => kind !== 'image')) throw invalid('Attach photos, not a video.');
}

/** As SQL. Anyone may fetch these, so their URLs are not signed. */
export const coursePhotoUrls = (column, holderId) =>
  `array(select '/media/' || name from media where ${column} = ${holderId} and uploader_id is not null order by position)`;

/** Makes a waiting image the golfer's avatar, or takes it away with null. The old one is left for the sweep. */
export async function setAvatar(tx, userId, url) {
  const name = url && nameIn(url);
  await tx.run('select from users where id = $1 for no key update', [userId]);
  await tx.run(
    `update media set uploader_id = null where uploader_id = $1 and audience = 'avatar' and name is distinct from $2`,
    [userId, name],
  );
  const claimed = await tx.run(
    `update media set audience = 'avatar'
     where name = $2 and uploader_id = $1 and kind = 'image' and (audience = 'avatar' or ${WAITING})`,
    [userId, name],
  );
  if (name && !claimed) throw uploadGone();
  await tx.run('update users set avatar = $2 where id = $1', [userId, name]);
}

export const disownStaleUploads = (db) =>
  db.run(`update media set uploader_id = null where ${WAITING} and created_at < now() - interval '1 day'`);

export const listInUse = (db) =>
  db.all(`select name from media where audience = 'public' or (uploader_id is not null and not (${WAITING}))`);

export const listWaste = (db) => db.all(`select name from media where uploader_id is null and audience <> 'public'`);

export const forgetMedia = (db, name) => db.run('delete from media where name = $1', [name]);
