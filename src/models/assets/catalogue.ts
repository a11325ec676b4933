import { holds, type Actor } from '../access/permissions';

/** A device keeps the assets whole if its user may read them, and otherwise their cards. */
export const assetCatalogue = (actor: Actor) =>
  holds(actor, 'asset.read') ? 'assets' : 'assetCards';
