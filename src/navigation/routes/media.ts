import type { MediaParams } from '../params/media';
import type { RouteTable } from '../route';

export const mediaRoutes: RouteTable<MediaParams> = {};
