export function messageOf(error: unknown): string {
  return error instanceof Error && error.message
    ? error.message
    : 'Something went wrong. Try again.';
}

/** Whether the save that failed with this error is still going to be sent. */
export const isOnItsWay = (error: unknown): boolean =>
  (error as {isKept?: () => boolean} | undefined)?.isKept?.() ?? false;
