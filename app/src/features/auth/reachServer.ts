import {failedWith} from '../../store';

/** Words a sign-in that got no answer. */
export async function reachServer<T>(request: Promise<T>): Promise<T> {
  try {
    return await request;
  } catch (error) {
    if (!failedWith(error, 'offline', 'timeout')) throw error;
    throw new Error(
      'Connect to sign in. The server did not answer: check your network and the server address.',
    );
  }
}
