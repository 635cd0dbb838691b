import {toIso} from '@coffee/domain';
import {Refusal} from '../../errors';
import type {Handlers} from '../../http/call';
import {clientAddress} from '../../http/clientAddress';
import {mailMagicLink, redeemMagicLink} from './magicLinks';
import {endSession, refreshSession, startSession} from './sessions';
import {tryPassword} from './throttle';

export const authHandlers = {
  health: async ({services}) => ({
    status: 'ok',
    time: toIso(services.clock()),
    magicLinks: services.sendMagicLink !== null,
  }),

  login: async ({services, body, request}) => {
    const owner = await tryPassword(services, {
      email: body.email,
      passwords: [body.password],
      address: clientAddress(request),
    });
    if (!owner) {
      throw new Refusal(
        'wrong_credentials',
        'Wrong e-mail address or password.',
      );
    }
    return startSession(services, owner.id);
  },

  refresh: ({services, body}) => refreshSession(services, body.refreshToken),

  logout: async ({services, body}) => {
    await endSession(services, body.refreshToken);
    return {ok: true};
  },

  requestMagicLink: async ({services, body, request, reply}) => {
    const send = services.sendMagicLink;
    if (!send) {
      throw new Refusal(
        'links_unavailable',
        'Magic links are unavailable on this server. Sign in with your password.',
      );
    }
    // All of it follows the answer, whose timing therefore tells nothing about the address.
    reply.raw.once('close', () => {
      mailMagicLink(services, send, body.email).catch(
        (error: NodeJS.ErrnoException) =>
          request.log.error(
            {code: error.code},
            'A magic link could not be mailed',
          ),
      );
    });
    return {ok: true};
  },

  verifyMagicLink: ({services, body}) => redeemMagicLink(services, body.token),
} satisfies Partial<Handlers>;
