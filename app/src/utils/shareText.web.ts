import {inform} from './dialog';
import {toast} from './toast';

/** Not every browser can share, and none gives its clipboard to a page on plain HTTP. */
export async function shareText(text: string): Promise<boolean> {
  try {
    if (navigator.share) {
      await navigator.share({text});
    } else {
      await navigator.clipboard.writeText(text);
      toast('Copied. Paste it into a message.');
    }
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError')
      return false;
    await inform('Copy this text', text);
  }
  return true;
}
