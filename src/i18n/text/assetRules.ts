import type { AssetRefusal } from '@models/assets/codes';
import type { Wording } from '../wording';

export const assetRuleText = {
  commands: {
    'asset.create': 'New asset',
    'asset.edit': 'Edit asset',
    'asset.sticker': 'Change sticker',
    'asset.transfer': 'Transfer',
    'asset.move': 'Move location',
    'asset.undoMove': 'Undo move',
    'asset.retire': 'Retire',
    'asset.reinstate': 'Reinstate',
    'asset.repair': 'Change repair state',
    'downtime.start': 'Start downtime',
    'downtime.end': 'End downtime',
    'downtime.record': 'Past downtime',
    'downtime.correct': 'Correct downtime',
    'downtime.void': 'Strike out downtime',
    'department.create': 'New department',
    'department.rename': 'Rename department',
    'department.archive': 'Archive or restore department',
    'location.create': 'New location',
    'location.edit': 'Edit location',
    'location.archive': 'Archive or restore location',
  },
  refusals: {
    tagTaken: 'Another asset already has this tag.',
    stickerTaken: 'This code already opens something else.',
    nameTaken: 'A department already has this name. It may be archived.',
    nameTaken_location:
      'A location in the same place already has this name. It may be archived.',
    placeByLog:
      'Department and location change only by a transfer or a move, so that the log stays complete.',
    archived: '{{name}} is archived. Restore it, or choose another.',
    insideItself: 'A location cannot go inside itself.',
    tooDeep:
      'Locations go {{limit}} levels deep at most. Choose a place further out.',
    retired: 'This asset is retired.',
    notRetired: 'This asset is already in service.',
    openOrders: 'Close or cancel its open orders before retiring it.',
    stillDown: 'End its downtime before retiring it.',
    movedMeanwhile:
      '{{name}} moved it first. It is now in {{department}}, {{location}}.',
    movedMeanwhile_voided:
      '{{name}} undid its last move. It is now in {{department}}, {{location}}.',
    movedMeanwhile_reinstated:
      '{{name}} reinstated it meanwhile. It is now in {{department}}, {{location}}.',
    sameDepartment:
      'It is already in {{department}}. Use Move location within a department.',
    sameLocation: 'It is already in {{location}}.',
    beforeLastEntry: 'Choose a time after the last entry in its log.',
    inFuture: 'This time has not come yet.',
    nothingToUndo: 'There is no move left to undo.',
    logTooLong:
      'That is over {{limit, number}} entries. Export the log by shorter periods.',
    alreadyDown: 'This asset is already down.',
    notDown: 'Only an asset that is down can be in repair.',
    alreadyEnded: 'This downtime has already been ended.',
    backwards: 'The end must be after the start.',
    overlaps: 'This overlaps another downtime of this asset.',
    otherAsset: 'This belongs to another asset.',
    struckOut: 'This downtime has been struck out.',
    nothingChanged: 'Nothing has been changed.',
    tooManyStops: 'An asset holds at most 10,000 downtimes.',
  } satisfies Wording<AssetRefusal>,
};
