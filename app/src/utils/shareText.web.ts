import {inform} from './dialog';
import {toast} from './toast';

/** Not every browser can share, and none gives its clipboard to a page on plain HTTP. */
export async function shareText(text: string): Promise<void> {
  try {
    if (navigator.share) return await navigator.share({text});
    await navigator.clipboard.writeText(text);
    toast('Copied. Paste it into a message.');
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return;
    await inform('Copy this text', text);
  }
}
