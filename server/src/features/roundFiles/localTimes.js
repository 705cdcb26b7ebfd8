// A file gives times as the golfer's clock read them, "2026-05-01 09:30". The database knows the zones.

export async function toLocalTimes(db, lines, timeZone) {
  const rows = await db.all(
    `select to_char(instant at time zone $2, 'YYYY-MM-DD HH24:MI') as local from unnest($1::timestamptz[]) instant`,
    [lines.map((line) => line.playedAt), timeZone],
  );
  return rows.map((row) => row.local);
}

export async function toInstants(db, localTimes, timeZone) {
  const rows = await db.all('select local at time zone $2 as instant from unnest($1::timestamp[]) local', [
    localTimes,
    timeZone,
  ]);
  return rows.map((row) => row.instant);
}
