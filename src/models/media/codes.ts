export type MediaRefusal =
  | 'wrongType'
  | 'empty'
  | 'tooBig'
  | 'tooLong'
  | 'unknownLength'
  | 'workEnded'
  | 'notYours'
  | 'notKept'
  | 'cameraDenied'
  | 'noCamera'
  | 'notPicked';
