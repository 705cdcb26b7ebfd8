-- The latest transactions to change where the directory's courses are. Together they are the map's version.
create table map_changes (transaction_id bigint primary key);
