create function public.delete_account() returns void
language plpgsql security definer set search_path = '' as $$
begin
  -- Only the Storage API removes the file itself, and nobody could reach it once its owner is gone.
  if exists (select from storage.objects where bucket_id = 'backups' and name = auth.uid() || '/backup.enc') then
    raise exception 'The cloud backup is still there, so the account was kept. Try again.';
  end if;
  delete from auth.users where id = auth.uid();
end $$;

revoke all on function public.delete_account from public, anon;
grant execute on function public.delete_account to authenticated;
