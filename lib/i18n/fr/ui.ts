import type { ui as english } from '@/lib/i18n/en/ui';

export const ui: typeof english = {
  decrease: 'Diminuer : {{label}}',
  increase: 'Augmenter : {{label}}',
  required: 'Ce champ ne peut pas être vide.',
  loading: 'Chargement',
  errorTitle: 'Un problème est survenu',
  offline: 'Vous êtes hors ligne. Tout ce qui est sur ce téléphone reste disponible.',
  showMore: 'En afficher {{count}} de plus',
  discardTitle: 'Abandonner votre saisie ?',
  discardMessage: 'Elle n’a pas été enregistrée.',
  discard: 'Abandonner',
  keepEditing: 'Continuer la saisie',
};
