import {
  DELIVERY_DEFAULTS,
  ROUTES,
  type RecordKind,
  type RouteName,
  type RouteSpec,
} from '@coffee/domain';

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

/** The fields that records have gained since format 1. */
const NEW_FIELDS: Partial<Record<RecordKind, object>> = {
  feedback: {reasons: [], reasonsFrom: null, arrival: 0, reviewId: null},
  delivery: DELIVERY_DEFAULTS,
};

/** Where a needed read lists records of such a kind. */
const LISTS: Record<string, [field: string, kind: RecordKind]> = {
  listDeliveries: ['items', 'delivery'],
  getPurchasing: ['lastDeliveries', 'delivery'],
};

const SPECS: Partial<Record<string, RouteSpec>> = ROUTES;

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
  const kind = SPECS[route]?.edit?.record;
  const whole = (old?: object): object | undefined =>
    old && {...(kind && NEW_FIELDS[kind]), ...old};
  return {
    ...edit,
    done: done && withTick(done),
    record: whole(record),
    problem: problem && {...problem, current: whole(problem.current)},
  };
}

function withNewFields(route: string, data: unknown): unknown {
  const [field, kind] = LISTS[route] ?? [];
  if (!field || !kind) return data;
  const lists = data as Record<string, object[]>;
  return {
    ...lists,
    [field]: lists[field]?.map(old => ({...NEW_FIELDS[kind], ...old})),
  };
}

/** A read that lacks what its screen now shows is dropped, and fetched again. */
function upgradedRead(key: string, read: OldRead): object | undefined {
  const [, route = ''] = key.split(' ');
  const fits =
    NEEDED.includes(route) ||
    read.answers.every(
      ({data}) => SPECS[route]?.response.safeParse(data).success,
    );
  const answers = read.answers.map(answer => ({
    ...withTick(answer),
    data: withNewFields(route, answer.data),
  }));
  return fits ? {...read, answers} : undefined;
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
