import type { plans as english } from '@/lib/i18n/en/plans';

export const plans: typeof english = {
  emptyTitle: 'Aucun projet',
  emptyMessage: 'Choisissez un trek et préparez-le nuit par nuit.',
  discover: 'Découvrir des treks',
  importGpx: 'Importer un fichier GPX',
  newPlan: 'Nouveau projet',
  upcoming: 'À venir',
  done: 'Terminés',
  noDate: 'Sans date',
  countdown: {
    today: 'Départ aujourd’hui',
    tomorrow: 'Départ demain',
    days: 'Dans {{value}} jours',
    weeks: 'Dans {{value}} semaines',
    months: 'Dans {{value}} mois',
  },
  dayOfTotal: 'Jour {{dayNumber}} sur {{dayCount}}',
  today: 'Aujourd’hui : {{description}}',
  restDay: 'jour de repos',
  deleteWhileRecording: 'Arrêtez l’enregistrement avant de supprimer son projet.',
  deleteTitle: 'Supprimer « {{title}} » ?',
  deleteMessage:
    'Ses étapes, ses réservations et sa liste seront supprimées. Les activités restent.',
};
