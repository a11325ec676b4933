import type { AssistantParams } from '../params/assistant';
import type { RouteTable } from '../route';

export const assistantRoutes: RouteTable<AssistantParams> = {};
