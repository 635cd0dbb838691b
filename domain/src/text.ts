/** The form in which names are compared: any letter case and spacing is the same name. */
export const nameKey = (name: string): string =>
  name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();

/** The form in which names are searched and sorted: accents count for nothing either. */
export const searchKey = (name: string): string =>
  nameKey(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

export function matchesSearch(name: string, search: string): boolean {
  const key = searchKey(name);
  return searchKey(search)
    .split(' ')
    .every(word => key.includes(word));
}
