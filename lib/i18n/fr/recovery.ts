import type { recovery as english } from '@/lib/i18n/en/recovery';

export const recovery: typeof english = {
  errorTitle: 'Cet écran n’a pas pu s’afficher',
  errorMessage: 'Rien n’a été supprimé, et un enregistrement en cours se poursuit.',
  notFoundTitle: 'Ce lien ne mène nulle part',
  notFoundMessage: 'Il est peut-être incomplet ou périmé.',
  writeFailedTitle: 'Vos dernières modifications ne sont pas enregistrées',
  writeFailedMessage:
    'Votre téléphone est peut-être plein. Gardez Hutline ouvert, libérez de l’espace et réessayez.',
  unreadableTitle: 'Certaines données sont illisibles',
  unreadableMessage: 'Elles ont été mises de côté, pas effacées. Tout le reste est là.',
};
