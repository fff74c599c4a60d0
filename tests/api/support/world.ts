import sharp from 'sharp';
import { clientOf, newPhone, PUNE, type Client, type TestServer } from '../../support';

export const people = ['nobody', 'newcomer', 'owner', 'stranger', 'mechanic', 'former', 'operator'] as const;
export type Who = (typeof people)[number];

export const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } })
  .jpeg()
  .toBuffer();

export function uploadOf(bytes: Uint8Array, name = 'photo.jpg') {
  const form = new FormData();
  form.set('file', new Blob([bytes]), name);
  return form;
}

/** A request of `owner` that `former` handed back and `mechanic` now holds, and someone of every other kind. */
export async function worldOf(server: TestServer) {
  const [owner, stranger, mechanic, former, operator, regionId] = await Promise.all([
    server.customer({ name: 'Private Name', regNo: 'MH14PR0001' }),
    server.customer(),
    server.mechanic(),
    server.mechanic(),
    server.operator(),
    server.puneId(),
  ]);
  const asked = await owner.ask({ description: 'A private description' });
  await server.assign(asked, former);
  await former.call('POST /requests/:id/status', { params: asked, body: { status: 'requested' } });
  const { id } = await server.assign(asked, mechanic);
  const verified = await server.nobody.call('POST /auth/otp/verify', {
    body: { phone: newPhone(), code: '123456' },
  });
  const newcomer = clientOf(server.url, verified.accessToken);
  const cast = { nobody: server.nobody, newcomer, owner, stranger, mechanic, former, operator };

  return {
    ...(cast satisfies Record<Who, Client>),
    server,
    regionId,
    request: { id },
    /** What only the owner, the job's mechanic and operators may learn. */
    secrets: [owner.phone, 'Private Name', 'MH14PR0001', 'A private description'],
    pin: { ...PUNE, address: 'Shivajinagar, Pune' },
    advance: (status: 'en_route' | 'arrived' | 'completed') =>
      mechanic.call('POST /requests/:id/status', { params: { id }, body: { status } }),
  };
}

export type World = Awaited<ReturnType<typeof worldOf>>;
