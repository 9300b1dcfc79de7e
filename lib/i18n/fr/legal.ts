import type { legal as english } from '@/lib/i18n/en/legal';

export const legal: typeof english = {
  safety: {
    title: 'Consignes de sécurité',
    aid: {
      title: 'Hutline n’est qu’une aide',
      text: 'L’application vous aide à préparer et à vous orienter. Elle ne remplace ni les cartes officielles ni l’avis des autorités locales.',
    },
    conditions: {
      title: 'Renseignez-vous avant de partir',
      text: 'Vérifiez les conditions, la météo et la réglementation. Des sentiers ferment et les refuges changent leurs dates.',
    },
    equipment: {
      title: 'Emportez le bon équipement',
      text: 'Un téléphone se décharge et le GPS peut se tromper. Prenez une carte et une boussole, et prévenez un proche.',
    },
  },
  privacy: {
    title: 'Confidentialité',
    sections: [
      {
        title: 'Sans compte',
        text: 'Vos préférences, projets et traces restent sur ce téléphone et dans ses sauvegardes. Hutline ne contacte jamais son serveur.',
      },
      {
        title: 'Avec un compte',
        text: 'Notre serveur conserve votre adresse e-mail, une empreinte de votre mot de passe, vos préférences, vos treks favoris et importés, vos projets et vos activités terminées avec leurs traces. Ils servent uniquement à synchroniser vos appareils.',
      },
      {
        title: 'Votre position',
        text: 'Elle est lue lorsque Naviguer est ouvert et pendant un enregistrement, même écran verrouillé. Votre position en direct ne nous est jamais envoyée.',
      },
      {
        title: 'Cartes',
        text: 'La carte en ligne vient d’Apple ou de Google, qui reçoivent la zone consultée. Les cartes hors ligne viennent de notre serveur, qui reçoit la zone téléchargée.',
      },
      {
        title: 'Ni publicité ni mesure d’audience',
        text: 'Hutline n’en contient pas et vos données ne sont jamais vendues. Les paiements passent par la boutique d’applications ; nous ne voyons jamais votre carte.',
      },
      {
        title: 'Supprimer vos données',
        text: 'Supprimez votre compte dans Profil pour tout retirer de notre serveur. Vous choisissez d’effacer ou non les copies de ce téléphone.',
      },
    ],
  },
  terms: {
    title: 'Conditions d’utilisation',
    sections: [
      {
        title: 'Ce qu’est Hutline',
        text: 'Une aide à la préparation et à l’orientation. Itinéraires, dates d’ouverture, transports et météo habituelle peuvent être erronés ou périmés. Vous restez responsable de vos décisions et de votre sécurité.',
      },
      {
        title: 'Ce que comprend Premium',
        text: 'Les cartes hors ligne, l’alerte de sortie d’itinéraire et la suggestion de nuitées. Télécharger une carte demande aussi un compte gratuit. Les alertes dépendent du GPS, de la batterie et des réglages du téléphone.',
      },
      {
        title: 'Paiement et renouvellement',
        text: 'Le prix affiché est débité de votre compte de la boutique à la confirmation. L’abonnement se renouvelle pour la même durée et au même prix, sauf résiliation au moins 24 heures avant son terme.',
      },
      {
        title: 'Résiliation',
        text: 'Résiliez à tout moment dans les réglages d’abonnement de la boutique. Premium dure jusqu’à la fin de la période payée. Les remboursements suivent les règles de la boutique, sans préjudice de vos droits légaux.',
      },
      {
        title: 'À la fin de Premium',
        text: 'Vous gardez vos projets, vos activités et vos cartes téléchargées. Les cartes ne peuvent plus être téléchargées ni actualisées, et les alertes et suggestions cessent.',
      },
      {
        title: 'Vos contenus',
        text: 'Vos projets et vos traces vous appartiennent et s’exportent en GPX. N’importez que des fichiers que vous avez le droit d’utiliser.',
      },
    ],
  },
};
