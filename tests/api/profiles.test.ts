import { expect, test } from 'vitest';
import { clientOf, newPhone, serverForFile } from '../support';

const server = await serverForFile();

async function verifiedPhone() {
  const { accessToken, profile } = await server.nobody.call('POST /auth/otp/verify', {
    body: { phone: newPhone(), code: '123456' },
  });
  expect(profile).toBeNull();
  return clientOf(server.url, accessToken);
}

test('the same token works before and after set-up, and no client sets its role', async () => {
  const client = await verifiedPhone();
  expect((await client.attempt('GET /vehicles')).status).toBe(403);
  const { body } = await client.attempt('POST /me', { body: { name: ' आशा ', role: 'operator' } });
  expect(body).toMatchObject({
    name: 'आशा',
    role: 'customer',
    referralCode: expect.stringMatching(/^[A-Z2-9]{8}$/),
  });
  await client.attempt('PATCH /me', { body: { name: 'Asha', role: 'operator' } });
  expect(await client.call('GET /me')).toMatchObject({ name: 'Asha', role: 'customer' });
  expect((await client.attempt('GET /vehicles')).status).toBe(200);
});

test('a referral code may be typed in any case, and an unknown or own one is a field error', async () => {
  const friend = await server.customer();
  const client = await verifiedPhone();
  const setUp = (who: typeof client, referralCode: string) =>
    who.attempt('POST /me', { body: { name: 'Rider', referralCode } });
  expect((await setUp(client, 'NOSUCH22')).body.error.field).toBe('referralCode');
  expect((await setUp(friend, friend.profile.referralCode)).body.error.message).toMatch(/your own/);
  const typed = friend.profile.referralCode.toLowerCase().replace(/.{4}/, '$& ');
  const [first, retry] = [await setUp(client, typed), await setUp(client, typed)];
  expect(retry.body).toEqual(first.body);
  expect(await server.sql('select referee_id from referrals where referrer_id = $1', friend.id)).toEqual([
    { referee_id: first.body.id },
  ]);
});
