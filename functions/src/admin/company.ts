import { minorDigits } from '@i18n/format';
import { saveCompany } from '@models/admin/company';
import { adminQueries } from '@models/admin/queries';
import { administerAs, findsAny, type Handlers } from './administer';

const { oneOf, oneWithOwnRate } = adminQueries;

const hasAmounts = async (companyId: string) =>
  (await findsAny(companyId, [
    oneOf('assets'),
    oneOf('stockItems'),
    oneOf('orders'),
  ])) ||
  findsAny(companyId, [oneWithOwnRate('users'), oneWithOwnRate('invitations')]);

export const companyHandlers: Handlers = {
  async 'admin.saveCompany'(input, caller) {
    const administer = administerAs(caller, 'admin.saveCompany');
    const books = {
      holdAmounts: await hasAmounts(caller.company.id),
      decimalsOf: minorDigits,
    };
    await administer(scene => saveCompany(scene, input, books));
    return null;
  },
};
