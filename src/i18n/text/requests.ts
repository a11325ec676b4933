import type { RequestNotice, RequestRefusal } from '@models/requests/codes';
import type { NoticeWording, Wording } from '../wording';

export const requestText = {
  notices: {
    opened: { text: 'New request from {{name}}', detail: '{{title}}' },
    rejected: { text: 'Request rejected: {{title}}', detail: '{{reason}}' },
  } satisfies NoticeWording<RequestNotice>,
  refusals: {
    approved: 'This request is already approved.',
    rejected: 'This request is already rejected.',
    withdrawn: 'This request was withdrawn.',
    notAuthor: 'Only the person who made this request can change it.',
    siteNeeded: 'Choose an asset or a location.',
    startNeeded: 'Choose when the work starts.',
    neverAssigned: 'This order was never assigned to you.',
  } satisfies Wording<RequestRefusal>,
};
