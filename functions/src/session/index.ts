import { serve } from '../calls/serve';
import { createCompany } from './createCompany';

export const account = serve({ 'account.createCompany': createCompany });
