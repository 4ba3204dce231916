create table public.purchases (
  store text not null check (store in ('appStore', 'playStore')),
  id text not null,
  -- Deleting the account frees the purchase. The row stays, so that a refund is not forgotten.
  user_id uuid references public.profiles on delete set null,
  revoked boolean not null,
  signed_at timestamptz not null,
  primary key (store, id)
);

create index on public.purchases (user_id);

alter table public.purchases enable row level security;
revoke all on public.purchases from public, anon, authenticated;

create function public.update_entitlement() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  -- Two purchases of one user that change at once must see each other.
  perform from public.profiles where id = new.user_id for no key update;
  update public.profiles
  set (entitled, refunded) = (
    select bool_or(not revoked), bool_and(revoked) from public.purchases where user_id = new.user_id
  )
  where id = new.user_id;
  return null;
end $$;

revoke all on function public.update_entitlement from public, anon, authenticated;

create trigger update_entitlement after insert or update on public.purchases
  for each row execute function public.update_entitlement();

-- Records a verified receipt. Returns false when the purchase stands and belongs to someone else.
-- The store's latest word wins, so a receipt from before a refund cannot undo it.
create function public.record_purchase(
  claimant uuid, store_name text, purchase_id text, is_revoked boolean, signed timestamptz
) returns boolean
language sql security definer set search_path = '' as $$
  insert into public.purchases as known (store, id, user_id, revoked, signed_at)
  values (store_name, purchase_id, claimant, is_revoked, signed)
  on conflict (store, id) do update set
    user_id = coalesce(known.user_id, claimant),
    revoked = case when (signed, is_revoked) > (known.signed_at, known.revoked) then is_revoked else known.revoked end,
    signed_at = greatest(known.signed_at, signed)
  returning known.revoked or known.user_id = claimant;
$$;

revoke all on function public.record_purchase from public, anon, authenticated;
grant execute on function public.record_purchase to service_role;
