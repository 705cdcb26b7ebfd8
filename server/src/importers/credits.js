export const OPENSTREETMAP_CREDIT = '© OpenStreetMap contributors';

export const addCredit = (db, courseId, credit) =>
  db.run("update courses set credits = credits || $2::text where id = $1 and $2 <> all (credits) and $2 <> ''", [
    courseId,
    credit,
  ]);
