import type { SupportNotice } from '@models/support/codes';
import type { NoticeWording } from '../wording';

export const supportText = {
  title: 'Support',
  send: 'Send',
  placeholder_user: 'Write to support',
  placeholder_support: 'Write a reply',
  earlier: 'Show earlier messages',
  seen: 'Seen',
  unread: '{{count}} new',
  empty: {
    title: 'How can we help?',
    body: 'Ask about the app or your access. Only you and the people who answer support at {{company}} can read this.',
  },
  inbox: {
    title: 'Support inbox',
    thread: 'Conversation',
    pick: 'Pick a conversation to read and answer it.',
    answered: 'Reply: {{text}}',
    empty: {
      title: 'No questions yet',
      body: 'When someone writes from their Support screen, the conversation appears here.',
    },
  },
  commands: {
    'support.ask': 'Message to support',
    'support.answer': 'Support reply',
    'support.markRead': 'Support messages read',
  },
  notices: {
    asked: { text: '{{name}} wrote to support', detail: '{{text}}' },
    answered: { text: '{{name}} replied from support', detail: '{{text}}' },
  } satisfies NoticeWording<SupportNotice>,
};
