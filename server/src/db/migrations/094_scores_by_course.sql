alter table board_scores add course_id uuid;
update board_scores set course_id = r.course_id
from round_players line join rounds r on r.id = line.round_id where line.id = player_id;
set constraints all immediate;

alter table board_scores add foreign key (course_id) references courses on delete set null;
create index on board_scores (course_id, started_at);
create index on board_scores (course_id, user_id);
