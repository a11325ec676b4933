import { customAlphabet } from 'nanoid';

const draw = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  20,
);

export const newId = () => draw();
