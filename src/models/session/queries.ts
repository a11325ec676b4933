import { query } from '../queries/query';

export const sessionQueries = {
  /** Asked across all companies, by the server alone. */
  invitationsTo: (email: string) =>
    query('invitations', { where: [['email', '==', email]], limit: 50 }),
};
