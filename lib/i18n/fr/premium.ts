import type { premium as english } from '@/lib/i18n/en/premium';

export const premium: typeof english = {
  name: 'Hutline Premium',
  tagline: 'Pour les jours sans réseau.',
  feature: {
    offlineMaps: { title: 'Cartes hors ligne', text: 'Tout le trek sur votre téléphone' },
    alerts: { title: 'Alerte hors itinéraire', text: 'Un son si vous quittez le sentier' },
    suggest: { title: 'Nuits suggérées', text: 'Des étapes équilibrées, des refuges ouverts' },
  },
  period: { month: 'Mensuel', year: 'Annuel' },
  pricePerPeriod: { month: '{{price}} par mois', year: '{{price}} par an' },
  saving: '−{{percent}} %',
  renewalTerms:
    '{{pricePerPeriod}}, renouvelé automatiquement sauf résiliation dans la boutique au moins 24 heures avant.',
  buy: 'S’abonner à Premium',
  restore: 'Restaurer',
  restorePurchases: 'Restaurer les achats',
  terms: 'Conditions',
  manage: 'Gérer l’abonnement',
  invitation: 'Cartes hors ligne, alertes et nuits suggérées',
  active: 'Actif',
  activeUntil: 'Payé jusqu’au {{date}}',
  expiredOn: 'Terminé le {{date}}. Vos cartes restent sur ce téléphone.',
  purchased: 'Bienvenue dans Premium',
  restored: 'Premium est restauré',
  nothingToRestore: 'Ce compte de la boutique n’a aucun abonnement actif',
  loadingPrices: 'Chargement des prix',
  error: {
    unreachable: 'La boutique est injoignable. Vérifiez votre connexion et réessayez.',
    failed: 'L’achat n’a pas abouti. Vérifiez votre moyen de paiement et réessayez.',
  },
};
