import { useState } from 'react';
import { newId } from '@services/device/ids';

/** The id of the record that a form will make. It stays the same, so saving twice makes one record. */
export const useNewId = () => useState(newId)[0];
