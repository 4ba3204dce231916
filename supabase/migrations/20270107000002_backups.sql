insert into storage.buckets (id, name, public, file_size_limit)
values ('backups', 'backups', false, 50 * 1024 * 1024);

-- The name comes from the profile, because a deleted user's token stays valid until it expires.
create policy "Users keep one backup of their own" on storage.objects
  for all to authenticated
  using (
    bucket_id = 'backups'
    and name = (select profiles.id || '/backup.enc' from public.profiles where profiles.id = (select auth.uid()))
  );
