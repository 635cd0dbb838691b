import {z} from 'zod';

const LOCAL_HOST =
  /^(localhost|[^.]+|.+\.(local|lan|home\.arpa)|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;
const ADDRESS = /^(?:(https?):\/\/)?([a-z\d.-]+)(:\d{1,5})?(?:[/?#].*)?$/;

/** Reads an address as typed or pasted into an origin. Plain HTTP is for the local network only. */
export const serverAddress = z
  .string()
  .trim()
  .toLowerCase()
  .transform((text, context) => {
    const [, scheme, host, port = ''] = ADDRESS.exec(text) ?? [];
    const local = LOCAL_HOST.test(host ?? '');
    if (host && (local || scheme !== 'http'))
      return `${scheme ?? (local ? 'http' : 'https')}://${host}${port}`;
    context.addIssue({
      code: 'custom',
      message: host
        ? 'Use https:// for a server outside your own network, so that your password stays private'
        : 'Enter an address such as shop.example.com or 192.168.1.20:3000',
    });
    return z.NEVER;
  });
