import type { AssistantParams } from '../params/assistant';
import { onDemand } from '@ui/onDemand';
import type { RouteTable } from '../route';

export const assistantRoutes: RouteTable<AssistantParams> = {
  Assistant: {
    screen: onDemand(
      async () =>
        (await import('@views/assistant/AssistantScreen')).AssistantScreen,
    ),
    path: 'assistant',
    title: 'assistant.title',
    permission: ['assistant.use'],
    menu: { icon: 'assistant', rank: 90 },
  },
};
