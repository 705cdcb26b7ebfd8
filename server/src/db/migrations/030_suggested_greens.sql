-- True where the green in regulation is left to follow the strokes, putts and par, and false where the golfer set it.
alter table score_writes add column gir_follows boolean;
