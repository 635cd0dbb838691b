import {figuresOf, hasFigure} from '@coffee/domain';
import type {CountLineInput} from '@coffee/domain';
import {plural} from '../../../utils/plural';
import {NONE, yesOrNo} from './words';
import type {Fact, Wording, Wordings, Words} from './words';

function figureFact(
  {itemId, areaId, counted}: CountLineInput,
  {itemName, areaName, quantity}: Words,
): Fact {
  const figure = counted === null ? 'Not counted' : quantity(counted, itemId);
  return {
    label: itemName(itemId),
    text: areaId ? `${areaName(areaId)}: ${figure}` : figure,
  };
}

const count = (
  action: string,
): Wording<'startCount' | 'updateCount' | 'finishCount' | 'discardCount'> => ({
  icon: 'fact-check',
  action,
  subject({lines = []}) {
    const items = new Set(lines.filter(hasFigure).map(line => line.itemId));
    return `${plural(items.size, 'item')} counted`;
  },
  facts: ({lines = []}, words) =>
    lines
      .flatMap(figuresOf)
      .filter(({counted}) => counted !== null)
      .map(figure => figureFact(figure, words)),
});

const correction: Wording<'correctCount'> = {
  icon: 'fact-check',
  action: 'Correct count',
  subject: ({lines}, {itemName}) =>
    [...new Set(lines.map(line => itemName(line.itemId)))].join(', '),
  facts: ({lines}, words) =>
    lines.flatMap(figuresOf).map(figure => figureFact(figure, words)),
};

const area = (
  action: string,
): Wording<
  'createStorageArea' | 'updateStorageArea' | 'deleteStorageArea'
> => ({
  icon: 'shelves',
  action,
  subject: ({name}) => name,
  facts: ({name, serving, itemIds}, {itemName}) => [
    {label: 'Name', text: name},
    {label: 'Served from', text: yesOrNo(serving)},
    {label: 'Items', text: itemIds.map(itemName).join('\n') || NONE},
  ],
  openForm: (navigation, id) => navigation.navigate('StorageAreaForm', {id}),
});

export const countWordings: Wordings = {
  startCount: count('Start count'),
  updateCount: count('Save counts'),
  finishCount: count('Finish count'),
  correctCount: correction,
  discardCount: count('Discard count'),
  createStorageArea: area('Add storage area'),
  updateStorageArea: area('Edit storage area'),
  deleteStorageArea: area('Delete storage area'),
};
