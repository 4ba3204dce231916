begin;
select plan(7);

\set buyer '''00000000-0000-4000-8000-000000000001'''
insert into auth.users (id) values (:buyer);
create temp view standing as
  select case when entitled then 'entitled' when refunded then 'refunded' else 'free' end as word
  from public.profiles where id = :buyer;

select is(word, 'free', 'a new user has a profile without the upgrade') from standing;

select public.record_purchase(:buyer, 'appStore', 'a', false, '2024-01-01');
select is(word, 'entitled', 'a purchase entitles') from standing;

select public.record_purchase(:buyer, 'appStore', 'a', true, '2024-02-01');
select public.record_purchase(:buyer, 'appStore', 'a', false, '2024-01-01');
select is(word, 'refunded', 'an older receipt does not undo a refund') from standing;

select public.record_purchase(:buyer, 'appStore', 'a', false, '2024-03-01');
select is(word, 'entitled', 'the store can reverse a refund') from standing;

select public.record_purchase(:buyer, 'playStore', 'b', false, '2024-04-01');
select public.record_purchase(:buyer, 'appStore', 'a', true, '2024-05-01');
select is(word, 'entitled', 'a second purchase outlives the refund of the first') from standing;

update public.purchases set revoked = true, signed_at = now() where store = 'playStore' and id = 'b';
select is(word, 'refunded', 'an operator can enter a refund') from standing;

select public.record_purchase(:buyer, 'playStore', 'b', false, '2024-04-01');
select is(word, 'refunded', 'and the original receipt does not undo it') from standing;

select * from finish();
rollback;
