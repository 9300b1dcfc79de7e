import type { gpx as english } from '@/lib/i18n/en/gpx';

export const gpx: typeof english = {
  importFile: 'Importer un fichier GPX',
  importHint: 'Préparez et suivez n’importe quel trek à partir de sa trace',
  chooseFile: 'Choisir un fichier',
  chooseAnotherFile: 'Choisir un autre fichier',
  pickFailed: 'Impossible d’ouvrir ce fichier. Enregistrez-le sur ce téléphone, puis réessayez.',
  unknownAscent: 'Inconnue',
  noElevation:
    'Ce fichier n’a pas d’altitudes : la montée est inconnue et les temps de marche supposent un terrain plat.',
  gapNote:
    'Les traces ne se rejoignent pas toutes. Les écarts, jusqu’à {{distance}}, sont reliés en ligne droite.',
  error: {
    tooLarge: {
      title: 'Ce fichier est trop volumineux',
      message: '« {{fileName}} » dépasse {{maxSize}}. N’exportez que la trace utile.',
    },
    invalidEncoding: {
      title: 'Ce fichier n’est pas en UTF-8',
      message:
        '« {{fileName}} » utilise un autre encodage, ou un autre format comme ZIP ou FIT. Exportez-le à nouveau en GPX, encodé en UTF-8.',
    },
    notGpx: {
      title: 'Ce n’est pas un fichier GPX',
      message:
        '« {{fileName}} » ne contient pas de données GPX. Cherchez « Exporter en GPX » là où vous avez trouvé le trek.',
    },
    truncated: {
      title: 'Ce fichier est incomplet',
      message: 'Il manque la fin de « {{fileName}} ». Téléchargez-le ou exportez-le à nouveau.',
    },
    malformed: {
      title: 'Ce fichier est endommagé',
      message:
        'Une partie de « {{fileName}} » n’est pas du GPX valide. Téléchargez-le ou exportez-le à nouveau.',
    },
    invalidCoordinate: {
      title: 'Ce fichier contient une position impossible',
      message:
        'Un point de « {{fileName}} » n’a pas de latitude ou de longitude valide. Exportez-le à nouveau.',
    },
    noLine: {
      title: 'Ce fichier n’a pas de tracé à suivre',
      message: '« {{fileName}} » ne contient ni trace ni itinéraire, au plus des points isolés.',
    },
    tooShort: {
      title: 'Cette trace est trop courte',
      message: 'Un trek mesure au moins {{minDistance}}, et « {{fileName}} » fait moins.',
    },
    tooLong: {
      title: 'Cette trace est trop longue',
      message: '« {{fileName}} » dépasse {{maxDistance}}. Importez-le par tronçons.',
    },
    tooManyItems: {
      title: 'Ce fichier est trop chargé pour un trek',
      message:
        '« {{fileName}} » contient plus de {{maxTrackCount}} traces ou de {{maxWaypointCount}} points. N’exportez que ce qui vous sert.',
    },
    unreadable: {
      title: 'Impossible de lire ce fichier',
      message: 'Enregistrez « {{fileName}} » sur ce téléphone, puis réessayez.',
    },
  },
  import: {
    title: 'Importer un trek',
    emptyTitle: 'Tous les treks du monde',
    emptyMessage:
      'Choisissez un fichier GPX issu d’un topoguide, du site d’un parc ou de votre GPS.',
    defaultName: 'Mon trek',
    tracksTitle: 'Quelle trace suivre ?',
    tracksNote: 'Ce fichier contient des traces qui ne se rejoignent pas, comme des variantes.',
    unnamedTrack: 'Trace {{number}}',
    wholeFile: 'Toutes les traces, dans l’ordre',
    joinedTracks_one: '{{name}} + {{count}} autre trace',
    joinedTracks_other: '{{name}} + {{count}} autres traces',
    chooseTrack: '1 trace sur {{total}} dans ce fichier',
    joinedTitle: 'Traces de ce trek',
    trackRequired: 'Sans cette trace, il ne reste plus de trek.',
    daysTitle: 'Jours',
    byTrack: 'Un par trace',
    byDistance: 'Par distance',
    dailyLimit: 'Maximum par jour',
    daysNote: 'Vous pourrez déplacer chaque nuit dans votre projet.',
    distantWaypoints_one: '{{count}} point à plus de {{distance}} de l’itinéraire est ignoré.',
    distantWaypoints_other: '{{count}} points à plus de {{distance}} de l’itinéraire sont ignorés.',
    excessWaypoints_one: '{{count}} autre point dépasse la limite d’un trek et est ignoré.',
    excessWaypoints_other: '{{count}} autres points dépassent la limite d’un trek et sont ignorés.',
    save: 'Enregistrer le trek',
    saveFailed:
      'La trace n’a pas pu être enregistrée. Libérez de l’espace sur ce téléphone, puis réessayez.',
  },
  pois: {
    title: 'Lieux',
    defaultName: 'Point de passage',
    hint: 'Les types sont déduits du fichier. Touchez un lieu pour le corriger.',
    typeQuestion: 'De quel type de lieu s’agit-il ?',
    emptyTitle: 'Aucun lieu sur ce trek',
    emptyMessage: 'Son fichier GPX n’avait aucun point près de l’itinéraire.',
  },
  custom: {
    sectionTitle: 'Mes treks',
    actionsTitle: 'Votre trek',
    nameLabel: 'Nom du trek',
    rename: 'Renommer le trek',
    editPois: 'Corriger les types de lieux',
    delete: 'Supprimer le trek',
    deleteTitle: 'Supprimer « {{name}} » ?',
    deleteMessage: 'Sa carte hors ligne sera aussi supprimée. Vos activités sont conservées.',
    deleteWithPlans_one:
      'Son projet, avec ses réservations et sa liste, et sa carte hors ligne seront aussi supprimés. Vos activités sont conservées.',
    deleteWithPlans_other:
      'Ses {{count}} projets, avec leurs réservations et leurs listes, et sa carte hors ligne seront aussi supprimés. Vos activités sont conservées.',
    deleteWhileRecording: 'Arrêtez l’enregistrement sur ce trek avant de le supprimer.',
    missing: 'Ce trek n’est plus sur ce téléphone.',
  },
  exact: {
    title: 'Trace exacte',
    add: 'Ajouter une trace exacte',
    outlineTitle: 'Ce tracé est approximatif',
    outlineMessage:
      'Il relie les lieux principaux, et le vrai sentier peut s’en écarter de {{tolerance}}. Ajoutez une trace GPX pour suivre le sentier lui-même. Vos nuits et réservations sont conservées.',
    activeTitle: 'Votre trace exacte est utilisée',
    replace: 'Remplacer',
    remove: 'Retirer',
    removeTitle: 'Revenir au tracé approximatif ?',
    removeMessage:
      'Vos nuits et réservations sont conservées, mais le tracé ne montrera plus le vrai sentier.',
    emptyMessage: 'Choisissez un fichier GPX pour {{name}}, dans un sens ou dans l’autre.',
    matchTitle: 'Cette trace suit le trek',
    matchMessage:
      'Vos lieux, nuits et réservations y sont reportés, et les alertes de sortie d’itinéraire se déclenchent à {{distance}}.',
    reversedNote:
      'Le fichier va dans l’autre sens : il a été inversé. Vos projets gardent leur sens.',
    outlineAltitudesNote:
      'Ce fichier n’a pas d’altitudes : celles du tracé d’origine sont conservées. La montée reste approximative.',
    bypassedNote: 'Cette trace passe à plus de {{distance}} de : {{names}}. Vérifiez ces nuits.',
    use: 'Utiliser cette trace',
    added: 'Trace exacte ajoutée',
    routeFailed: 'Impossible de charger ce trek.',
    mismatch: {
      elsewhere: {
        title: 'Cette trace se trouve ailleurs',
        message: 'Au plus près, « {{fileName}} » passe à {{distance}} du trek {{name}}.',
      },
      partial: {
        title: 'Il manque une partie du trek',
        message:
          '« {{fileName}} » ({{distance}}) ne suit pas le trek {{name}} ({{routeDistance}}) du départ à l’arrivée.',
      },
      tooLong: {
        title: 'Cette trace est bien plus longue que le trek',
        message: '« {{fileName}} » mesure {{distance}}, et le trek {{name}} {{routeDistance}}.',
      },
    },
    importInstead: 'Importer comme trek personnel',
  },
  export: {
    nightName: 'Nuit {{number}}',
    failed: 'Le fichier GPX n’a pas pu être partagé. Réessayez.',
    incompleteTrack:
      'Cette trace n’est pas encore entière sur ce téléphone. Synchronisez, puis réessayez.',
    outlineTitle: 'Exporter seulement les nuitées ?',
    outlineMessage:
      'Le tracé de ce trek est approximatif et ne doit pas être suivi : le fichier ne contiendra pas de trace. Ajoutez une trace exacte pour en exporter une.',
    outlineConfirm: 'Exporter les nuitées',
    nothingToExport:
      'Un tracé approximatif ne doit pas être suivi. Ajoutez une trace exacte pour exporter ce projet.',
  },
};
