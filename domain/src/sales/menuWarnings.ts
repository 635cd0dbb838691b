import type {MenuGap} from '../menu/writeOffs';
import type {FeedNotice, Warning, WarningCode} from '../records/feed';

const WARNINGS: Record<
  MenuGap['kind'],
  {code: WarningCode; message: (gap: MenuGap) => string}
> = {
  product: {
    code: 'unknown_product',
    message: ({name, sent}) =>
      `No product has the productId ${sent} (${name}). Its money is booked, but no stock is written off for it.`,
  },
  size: {
    code: 'unknown_size',
    message: ({name, sent}) =>
      `${name} has no size "${sent}". Its money is booked, with the product's own recipe.`,
  },
  option: {
    code: 'unknown_option',
    message: ({name, sent}) =>
      `No option has the optionId ${sent} (${name}). The money is booked, and stock is written off without this option.`,
  },
  recipe: {
    code: 'no_recipe',
    message: ({name}) =>
      `${name} has no recipe yet. Its money is booked, but no stock is written off for it.`,
  },
};

export function warningOfGap(gap: MenuGap): Warning {
  const {code, message} = WARNINGS[gap.kind];
  const {sent: subject, productId, name} = gap;
  return {code, message: message(gap), subject, productId, name};
}

/** What the menu lacked, for a notice that is about the menu. */
export function gapOfNotice(notice: FeedNotice): MenuGap | undefined {
  const kind = (Object.keys(WARNINGS) as MenuGap['kind'][]).find(
    one => WARNINGS[one].code === notice.code,
  );
  const {subject: sent, productId, name} = notice;
  return kind && {kind, sent, name: name ?? '', ...(productId && {productId})};
}
