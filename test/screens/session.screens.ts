import { shots } from './shots';

shots([{ name: 'sign-in', path: '/sign-in' }]);
