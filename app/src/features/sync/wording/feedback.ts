import {plural} from '../../../utils/plural';
import {reasonsText} from '../../team';
import {NONE, yesOrNo, type Wordings} from './words';

export const feedbackWordings: Wordings = {
  updateFeedback: {
    icon: 'feedback',
    action: 'Review feedback',
    subject: ({rating, createdAt}, {time}) =>
      `${rating}-star rating, ${time(createdAt)}`,
    facts: ({rating, comment, reviewed, reasons, note}) => [
      {label: 'Customer', text: `${plural(rating, 'star')}. ${comment ?? ''}`},
      {label: 'Reviewed', text: yesOrNo(reviewed)},
      {label: 'Reasons', text: reasonsText(reasons) || NONE},
      {label: 'Note', text: note || NONE},
    ],
  },
  createReview: {
    icon: 'checklist',
    action: 'Mark reviewed',
    subject: (_review, _words, {args: {feedbackIds}}) =>
      feedbackIds
        ? plural(feedbackIds.length, 'rating')
        : 'All ratings under a filter',
  },
  deleteReview: {
    icon: 'undo',
    action: 'Mark not reviewed',
    subject: ({count}) => plural(count, 'rating'),
  },
};
