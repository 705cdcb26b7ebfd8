/**
 * The file, if this request may have it. A request with a session is judged by who it is. An image or video tag sends
 * none, so it needs a signed link, which is handed only to those who may see the file.
 */
export const findVisibleMedia = (db, name, { userId, expires, signature }) =>
  db.one(
    `select audience from media
     where name = $1 and case
       when audience = 'public' then true
       when uploader_id is null then false
       when $2::uuid is null then audience = 'course' or $3::bigint > extract(epoch from now())
         -- Hashed again so that the time taken to compare tells nothing.
         and md5($4) = md5(media_signature(name, $3))
       when audience in ('avatar', 'course')
         then not exists (select from hidden_users where user_id = $2 and hidden_id = uploader_id)
       else uploader_id = $2 or can_see_post(post_id, $2)
     end`,
    [name, userId, expires, signature],
  );

const withoutAvatars = (answer) => JSON.stringify(answer, (field, value) => (field === 'avatarUrl' ? null : value));

/** Guests read reviews and forums, and must not be handed links to the authors' avatars there. */
export function avatarsForGolfersOnly(app) {
  app.addHook('preSerialization', (request, reply, answer, done) => {
    if (!request.userId && request.method !== 'POST') reply.serializer(withoutAvatars);
    done(null, answer);
  });
}
