import type { activities as english } from '@/lib/i18n/en/activities';

export const activities: typeof english = {
  emptyTitle: 'Aucune activité',
  emptyMessage: 'Chaque randonnée enregistrée apparaît ici.',
  record: 'Enregistrer une randonnée',
  count_one: '{{count}} activité',
  count_other: '{{count}} activités',
  movingTime: 'En mouvement',
  name: 'Nom',
  renameTitle: 'Renommer l’activité',
  openPlan: 'Ouvrir le projet',
  exportGpx: 'Exporter en GPX',
  deleteTitle: 'Supprimer « {{name}} » ?',
  deleteMessage: 'Sa trace et ses chiffres seront définitivement supprimés.',
  missingTitle: 'Cette activité n’existe plus',
  missingMessage: 'Elle a été supprimée ici ou sur un autre appareil.',
  unreadableTrack: 'La trace n’a pas pu être lue dans la mémoire du téléphone.',
  incompleteTrack:
    'La trace n’est pas encore entière sur ce téléphone. Elle arrivera à la prochaine synchronisation.',
};
