import type { StockNotice, StockRefusal } from '@models/stock/codes';
import type { NoticeWording, Wording } from '../wording';

const line = '{{quantity}} {{unit}} · {{item}}';

export const stockRuleText = {
  commands: {
    'stock.create': 'New stock item',
    'stock.edit': 'Edit item',
    'stock.count': 'Count',
    'stock.receive': 'Receive',
    'stock.archive': 'Archive or restore',
    'part.request': 'Request a part',
    'part.withdraw': 'Withdraw part request',
    'part.approve': 'Approve part request',
    'part.reject': 'Reject part request',
    'part.issue': 'Issue',
    'part.return': 'Return to stock',
  },
  notices: {
    low: {
      text: 'Low stock: {{item}}',
      detail: '{{quantity}} {{unit}} left, minimum {{minimum}}',
    },
    requested: { text: '{{name}} needs a part for #{{number}}', detail: line },
    approved: { text: 'Part approved for #{{number}}', detail: line },
    rejected: {
      text: 'Part rejected for #{{number}}',
      detail: '{{item}}: {{reason}}',
    },
    issued: { text: 'Part issued for #{{number}}', detail: line },
  } satisfies NoticeWording<StockNotice>,
  refusals: {
    requested: 'This part has not been issued.',
    approved: 'This request is already approved, and not yet issued.',
    rejected: 'This request is already rejected.',
    withdrawn: 'This request was withdrawn.',
    issued: 'This part is already issued.',
    skuTaken: 'Another item has this SKU.',
    nothingChanged: 'Nothing was changed.',
    unitFixed:
      'Orders have used this item, so its unit cannot change. Add a new item instead.',
    unitChanged:
      'This item is now counted in {{unit}}. Reject the request, so that it is made again in that unit.',
    stillOnHand: 'Some is still on hand. Count it to 0 before archiving it.',
    overLimit: 'This makes the item’s quantity or value too large to keep.',
    movedSinceCount:
      'More has been issued since this count than it found. Retry once every receipt is in, or discard it and count again.',
    shortBeforeCount:
      'There was too little on hand at the time, and the item has been counted since. Retry once every receipt is in. If the parts are still on the shelf, discard this and issue them again.',
    countTooOld:
      'This item has moved too often since this count. Discard it and count again.',
    tooManyRequests: 'An order can have {{limit}} part requests at most.',
    notAuthor: 'Only the person who asked for this part can withdraw it.',
    orderEnded: 'Its order is closed or cancelled, so its parts are final.',
    overRequested: 'The request is for only {{count}} {{unit}}.',
    overOnHand: 'Only {{count}} {{unit}} on hand.',
    overOnHand_zero: 'None on hand. Receive or count this item first.',
    overIssued: 'Only {{count}} {{unit}} can be returned.',
    overIssued_zero: 'All of it has been returned.',
  } satisfies Wording<StockRefusal>,
};
