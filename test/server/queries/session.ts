export const samples = { invitationsTo: [['name@example.com']] };
export const acrossCompanies = ['invitationsTo'];
