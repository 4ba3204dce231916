create table public.profiles (
  id uuid primary key references auth.users on delete cascade,
  entitled boolean not null default false,
  -- Tells a refund from never having bought, since only a refund takes the upgrade off a device.
  refunded boolean not null default false
);

alter table public.profiles enable row level security;
revoke all on public.profiles from public, anon, authenticated;
grant select on public.profiles to authenticated, service_role;

create policy "Users read their own profile" on public.profiles
  for select to authenticated using (id = (select auth.uid()));

create function public.add_profile() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.profiles (id) values (new.id);
  return null;
end $$;

revoke all on function public.add_profile from public, anon, authenticated;

create trigger add_profile after insert on auth.users
  for each row execute function public.add_profile();

insert into public.profiles (id) select id from auth.users;
