export type RequestRefusal =
  | 'approved'
  | 'rejected'
  | 'withdrawn'
  | 'notAuthor'
  | 'siteNeeded'
  | 'startNeeded'
  | 'neverAssigned';

export type RequestNotice = 'opened' | 'rejected';
