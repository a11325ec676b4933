import { Vibration } from 'react-native';

const BUZZ_MS = 60;

/** Tells the hand that a code was read, where the eye is on the label. */
export const buzz = () => Vibration.vibrate(BUZZ_MS);
