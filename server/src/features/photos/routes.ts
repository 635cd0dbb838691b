import {randomUUID} from 'node:crypto';
import {LIMITS} from '@coffee/domain';
import {found, Refusal} from '../../errors';
import {writeAccount} from '../../http/call';
import type {Handlers} from '../../http/call';
import {bearerToken, readUpload} from '../../http/requests';
import {authenticateOwner} from '../auth/sessions';
import {cleanJpeg, photoUrlOf} from './photos';

export const photoHandlers = {
  uploadPhoto: async call => {
    const {ownerId, services, query, request} = call;
    const bytes = await cleanJpeg(
      (await readUpload(request, LIMITS.photoBytes)).bytes,
    );
    const id = query.id ?? randomUUID();
    return writeAccount(call, async db => {
      await db
        .insertInto('photos')
        .values({id, ownerId, createdAt: services.clock(), bytes})
        .onConflict(conflict => conflict.doNothing())
        .execute();
      const stored = await db
        .selectFrom('photos')
        .select('ownerId')
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      if (stored.ownerId !== ownerId)
        throw new Refusal('id_taken', 'This id is in use. Make a new one.');
      return {photoUrl: photoUrlOf(id)};
    });
  },

  getPhoto: async ({services, params, request, reply}) => {
    const {db} = services.database;
    const product = await db
      .selectFrom('products')
      .select('id')
      .where('photoUrl', '=', photoUrlOf(params.id))
      .limit(1)
      .executeTakeFirst();
    let query = db
      .selectFrom('photos')
      .select('bytes')
      .where('id', '=', params.id);
    if (!product) {
      const {sub} = await authenticateOwner(services, bearerToken(request));
      query = query.where('ownerId', '=', sub);
    }
    const {bytes} = found(await query.executeTakeFirst(), 'photo');
    if (product) reply.header('cache-control', 'public, max-age=3600');
    reply.type('image/jpeg');
    return bytes;
  },
} satisfies Partial<Handlers>;
