export type SupportNotice = 'asked' | 'answered';
