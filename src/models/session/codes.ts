export type SessionRefusal =
  | 'wrongPassword'
  | 'throttled'
  | 'emailTaken'
  | 'weakPassword'
  | 'disabled'
  | 'alreadyMember'
  | 'unverified'
  | 'invitationGone'
  | 'noMailbox'
  | 'oneTimePassword'
  | 'signInAgain'
  | 'unsentWork';
