import type { OwnerType } from '@models/media/records';

/** Files picked on a form whose record does not exist yet. */
export function usePickedFiles() {
  return {
    count: 0,
    attachTo: async (ownerType: OwnerType, ownerId: string) =>
      void [ownerType, ownerId],
  };
}

export type PickedFiles = ReturnType<typeof usePickedFiles>;
