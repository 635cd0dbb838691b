/** A browser runs nothing for a closed page, and an open one keeps its socket. */
export function useBackgroundWork(): void {}
