import { createContext, type ComponentType, type RefAttributes } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** A phone's sheet needs its own kind of input in order to rise above the keyboard. */
export const InputKind =
  createContext<ComponentType<TextInputProps & RefAttributes<TextInput>>>(
    TextInput,
  );
