begin;
select plan(4);

select is_empty(
  $$ select tablename from pg_tables where schemaname = 'public' and not rowsecurity $$,
  'every table has row-level security'
);

select set_eq(
  $$ select grantee || ' ' || privilege_type || ' ' || table_name from information_schema.table_privileges
     where table_schema = 'public' and grantee in ('PUBLIC', 'anon', 'authenticated') $$,
  array['authenticated SELECT profiles'],
  'clients may only read profiles'
);

select set_eq(
  $$ select client || ' ' || proname from pg_proc, unnest(array['anon', 'authenticated']) client
     where pronamespace = 'public'::regnamespace and has_function_privilege(client, oid, 'execute') $$,
  array['authenticated delete_account'],
  'clients may only call delete_account'
);

select results_eq(
  $$ select public, file_size_limit::bigint from storage.buckets where id = 'backups' $$,
  $$ values (false, 52428800::bigint) $$,
  'the bucket is private and takes 50 MiB'
);

select * from finish();
rollback;
