-- A typed handicap now comes before an index. One that was stored beside an index was never played off.
update round_players set declared_index = null where index is not null and declared_index is not null;
