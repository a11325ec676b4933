import { wordsOf } from '../core/words';

/** No mail can ever reach a name under .invalid. */
const LOGIN_DOMAIN = '@staff.invalid';

/** Without the characters that are mistaken for each other on paper. */
export const LEGIBLE_CHARACTERS = 'abcdefghjkmnpqrstuvwxyz23456789';

const ONE_TIME_SHAPE = new RegExp(
  `^[${LEGIBLE_CHARACTERS}]{4}(-[${LEGIBLE_CHARACTERS}]{4}){2}$`,
);

/** Gives four random legible characters. */
type Draw = () => string;

export const isGeneratedLogin = (email: string) => email.endsWith(LOGIN_DOMAIN);

export function generatedLogin(name: string, draw: Draw) {
  const firstName =
    wordsOf(name).find(word => /^[a-z0-9]+$/.test(word)) ?? 'user';
  return `${firstName.slice(0, 20)}.${draw()}${LOGIN_DOMAIN}`;
}

export const oneTimePassword = (draw: Draw) =>
  [draw(), draw(), draw()].join('-');

export const looksOneTime = (password: string) => ONE_TIME_SHAPE.test(password);
