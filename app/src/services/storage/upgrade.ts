import {ROUTES, type RouteName, type RouteSpec} from '@coffee/domain';

/** What the owner needs to go on working offline. The app accepts these as format 1 cached them. */
const NEEDED: readonly string[] = [
  'listShops',
  'listStockItems',
  'listCategories',
  'listProducts',
  'listStaff',
  'listDeliveries',
  'getPurchasing',
  'listCounts',
  'getRecentCounts',
] satisfies RouteName[];

const NO_REASONS = {reasons: [], reasonsFrom: null, arrival: 0, reviewId: null};

interface OldEdit {
  route: string;
  record?: object;
  problem?: {current?: object};
  done?: {revision: number};
}

interface OldRead {
  answers: {data: unknown; revision: number}[];
}

const withTick = ({revision: tick, ...rest}: {revision: number}): object => ({
  ...rest,
  tick,
});

function upgradedEdit(edit: OldEdit): object {
  const {route, record, problem, done} = edit;
  const current = problem?.current && {...NO_REASONS, ...problem.current};
  return {
    ...edit,
    done: done && withTick(done),
    ...(route === 'updateFeedback' && {
      record: {...NO_REASONS, ...record},
      problem: problem && {...problem, current},
    }),
  };
}

/** A read that lacks what its screen now shows is dropped, and fetched again. */
function upgradedRead(key: string, read: OldRead): object | undefined {
  const [, route = ''] = key.split(' ');
  const spec = (ROUTES as Record<string, RouteSpec>)[route];
  const fits =
    NEEDED.includes(route) ||
    read.answers.every(({data}) => spec?.response.safeParse(data).success);
  return fits ? {...read, answers: read.answers.map(withTick)} : undefined;
}

/** A value stored in format 1, as format 2 holds it; `undefined` where it is dropped. */
export function fromFormat1(
  shelf: string,
  key: string,
  json: string,
): string | undefined {
  if (shelf === 'edits') return JSON.stringify(upgradedEdit(JSON.parse(json)));
  if (shelf !== 'reads') return json;
  return JSON.stringify(upgradedRead(key, JSON.parse(json)));
}
