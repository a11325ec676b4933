export type SessionRefusal =
  | 'wrongPassword'
  | 'throttled'
  | 'emailTaken'
  | 'weakPassword'
  | 'disabled'
  | 'alreadyMember';
