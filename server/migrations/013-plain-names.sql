alter table call_seats rename column vouched_at to alive_at;
alter table loose_files rename to unused_files;
alter index loose_files_due rename to unused_files_due;
