export const STAR_COLUMNS = [
  'stars1',
  'stars2',
  'stars3',
  'stars4',
  'stars5',
] as const;
export const NO_STARS = {stars1: 0, stars2: 0, stars3: 0, stars4: 0, stars5: 0};

export const starColumnOf = (rating: number): keyof typeof NO_STARS =>
  `stars${rating}` as keyof typeof NO_STARS;

export const encodeProducts = (ids: Iterable<string>): string =>
  [...ids].map(id => ` ${encodeURIComponent(id)} `).join('');

export const decodeProducts = (text: string): string[] =>
  (text.match(/\S+/g) ?? []).map(decodeURIComponent);
