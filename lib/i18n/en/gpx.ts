export const gpx = {
  importFile: 'Import a GPX file',
  importHint: 'Plan and follow any trek from its track',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  pickFailed: 'That file couldn’t be opened. Save it to this phone and try again.',
  unknownAscent: 'Unknown',
  noElevation:
    'This file has no heights, so ascent is unknown and walking times assume flat ground.',
  gapNote: 'The tracks don’t all meet. Gaps of up to {{distance}} are joined by a straight line.',
  error: {
    tooLarge: {
      title: 'This file is too large',
      message: '“{{fileName}}” is over {{maxSize}}. Export only the track you need.',
    },
    invalidEncoding: {
      title: 'This file isn’t UTF-8 text',
      message:
        '“{{fileName}}” uses another text encoding, or is a different kind of file such as ZIP or FIT. Export it again as GPX in UTF-8.',
    },
    notGpx: {
      title: 'This isn’t a GPX file',
      message: '“{{fileName}}” holds no GPX data. Look for “Export GPX” where you found the trek.',
    },
    truncated: {
      title: 'This file is cut short',
      message: 'The end of “{{fileName}}” is missing. Download or export it again.',
    },
    malformed: {
      title: 'This file is damaged',
      message: 'Part of “{{fileName}}” isn’t valid GPX. Download or export it again.',
    },
    invalidCoordinate: {
      title: 'This file has an impossible position',
      message: 'A point in “{{fileName}}” has no valid latitude or longitude. Export it again.',
    },
    noLine: {
      title: 'This file has no line to follow',
      message: '“{{fileName}}” holds no track or route, at most single points.',
    },
    tooShort: {
      title: 'This track is too short',
      message: 'A trek needs at least {{minDistance}}, and “{{fileName}}” has less.',
    },
    tooLong: {
      title: 'This track is too long',
      message: '“{{fileName}}” is over {{maxDistance}}. Import it in sections.',
    },
    tooManyItems: {
      title: 'This file holds too much for one trek',
      message:
        '“{{fileName}}” holds over {{maxTrackCount}} tracks or {{maxWaypointCount}} waypoints. Export only those you need.',
    },
    unreadable: {
      title: 'This file couldn’t be read',
      message: 'Save “{{fileName}}” to this phone and try again.',
    },
  },
  import: {
    title: 'Import a trek',
    emptyTitle: 'Any trek on earth',
    emptyMessage: 'Choose a GPX file from a guidebook, a park’s website or your GPS.',
    defaultName: 'My trek',
    tracksTitle: 'Which track is your trek?',
    tracksNote: 'This file holds tracks that don’t connect, such as side trips.',
    unnamedTrack: 'Track {{number}}',
    wholeFile: 'All tracks, joined in order',
    joinedTracks_one: '{{name}} + {{count}} more track',
    joinedTracks_other: '{{name}} + {{count}} more tracks',
    chooseTrack: '1 of {{total}} tracks in this file',
    joinedTitle: 'Tracks in this trek',
    trackRequired: 'Without this track, there’s no trek left.',
    daysTitle: 'Days',
    byTrack: 'One per track',
    byDistance: 'By distance',
    dailyLimit: 'Longest day',
    daysNote: 'You can move every night later, in your plan.',
    distantWaypoints_one: '{{count}} waypoint over {{distance}} from the line is left out.',
    distantWaypoints_other: '{{count}} waypoints over {{distance}} from the line are left out.',
    excessWaypoints_one: '{{count}} more waypoint doesn’t fit in one trek and is left out.',
    excessWaypoints_other: '{{count}} more waypoints don’t fit in one trek and are left out.',
    save: 'Save trek',
    saveFailed: 'The track couldn’t be saved. Free up some space on this phone and try again.',
  },
  pois: {
    title: 'Places',
    defaultName: 'Waypoint',
    hint: 'Types are a best guess. Tap a place to correct it.',
    typeQuestion: 'What kind of place is this?',
    emptyTitle: 'No places on this trek',
    emptyMessage: 'Its GPX file had no waypoints near the line.',
  },
  custom: {
    sectionTitle: 'My treks',
    actionsTitle: 'Your trek',
    nameLabel: 'Trek name',
    rename: 'Rename trek',
    editPois: 'Correct place types',
    delete: 'Delete trek',
    deleteTitle: 'Delete “{{name}}”?',
    deleteMessage: 'Its offline map is deleted too. Recorded activities are kept.',
    deleteWithPlans_one:
      'Its plan, with its bookings and checklist, and its offline map are deleted too. Recorded activities are kept.',
    deleteWithPlans_other:
      'Its {{count}} plans, with their bookings and checklists, and its offline map are deleted too. Recorded activities are kept.',
    deleteWhileRecording: 'Stop recording on this trek before you delete it.',
    missing: 'This trek is no longer on this phone.',
  },
  exact: {
    title: 'Exact track',
    add: 'Add an exact track',
    outlineTitle: 'This line is an outline',
    outlineMessage:
      'It links the main places, and the real path can be {{tolerance}} from it. Add a GPX track to follow the path itself. Your nights and bookings carry over.',
    activeTitle: 'Using your exact track',
    replace: 'Replace',
    remove: 'Remove',
    removeTitle: 'Go back to the outline?',
    removeMessage: 'Your nights and bookings stay, but the line no longer shows the real path.',
    emptyMessage: 'Choose a GPX file of {{name}}. Either direction works.',
    matchTitle: 'This track follows the trek',
    matchMessage:
      'Your places, nights and bookings move onto it, and off-route alerts start at {{distance}}.',
    reversedNote:
      'The file runs the other way, so it has been turned round. Plans keep their direction.',
    outlineAltitudesNote:
      'This file has no heights, so the outline’s are kept. Ascent stays approximate.',
    bypassedNote: 'This track passes over {{distance}} from {{names}}. Check those nights.',
    use: 'Use this track',
    added: 'Exact track added',
    routeFailed: 'This trek couldn’t be loaded.',
    mismatch: {
      elsewhere: {
        title: 'This track is somewhere else',
        message: 'At its closest, “{{fileName}}” is {{distance}} from {{name}}.',
      },
      partial: {
        title: 'This track misses part of the trek',
        message:
          '“{{fileName}}” ({{distance}}) doesn’t follow {{name}} ({{routeDistance}}) from start to finish.',
      },
      tooLong: {
        title: 'This track is much longer than the trek',
        message: '“{{fileName}}” is {{distance}}, and {{name}} is {{routeDistance}}.',
      },
    },
    importInstead: 'Import as my own trek',
  },
  export: {
    nightName: 'Night {{number}}',
    failed: 'The GPX file couldn’t be shared. Try again.',
    incompleteTrack: 'This track isn’t fully on this phone yet. Sync and try again.',
    outlineTitle: 'Export overnight stops only?',
    outlineMessage:
      'This trek’s line is an outline, not a path to follow, so the file won’t contain a track. Add an exact track to export one.',
    outlineConfirm: 'Export stops',
    nothingToExport: 'An outline isn’t a path to follow. Add an exact track to export this plan.',
  },
};
