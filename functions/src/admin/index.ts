import { serve } from '../calls/serve';
import { companyHandlers } from './company';
import { profileHandlers } from './profiles';
import { userHandlers } from './users';

export const admin = serve({
  ...companyHandlers,
  ...profileHandlers,
  ...userHandlers,
});
