import { shots } from './shots';

shots([{ name: 'more', as: 'planner', path: '/more' }]);
