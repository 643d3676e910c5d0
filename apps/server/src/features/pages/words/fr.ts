import { PURGE_AFTER_DAYS } from '@fmp/contract/deletion';
import type { Words } from './en.ts';

export const fr: Words = {
  language: 'Français',
  languages: 'Langues',
  contact: 'Responsable et contact',
  pages: {
    privacy: {
      title: 'Politique de confidentialité',
      sections: [
        {
          heading: 'Ce que nous conservons',
          text: 'L’identifiant de votre compte Google, mais ni votre nom ni votre adresse e-mail. Votre langue, votre fuseau horaire et la confirmation que vous avez 18 ans ou plus. Vos connexions, crédits, usage quotidien, analyses, matchs suivis et championnats favoris. Les identifiants et l’état de vos abonnements et vidéos avec récompense. Votre adresse IP sert brièvement à limiter les abus.',
        },
        {
          heading: 'Pourquoi',
          text: 'Uniquement pour fournir le service que vous avez demandé et en assurer la sécurité. Nous ne vendons pas vos données.',
        },
        {
          heading: 'Autres sociétés',
          text: 'Google assure votre connexion. Google Play ou l’App Store encaisse vos paiements et reçoit l’identifiant de votre compte dans cette application ; nous ne voyons jamais votre carte. Si vous regardez une vidéo avec l’offre gratuite, Google AdMob reçoit cet identifiant et des données sur votre appareil, avec votre consentement lorsque la loi l’exige. Vous pouvez le modifier dans les Réglages.',
        },
        {
          heading: 'Vos droits',
          text: `Nous conservons vos données jusqu’à la suppression de votre compte et les effaçons ${PURGE_AFTER_DAYS} jours après votre demande. Écrivez-nous pour en obtenir une copie, les rectifier ou vous opposer à leur utilisation. Vous pouvez aussi saisir votre autorité de protection des données.`,
        },
      ],
    },
    terms: {
      title: 'Conditions d’utilisation',
      sections: [
        {
          heading: 'Le service',
          text: 'L’application est réservée aux adultes de 18 ans et plus, à des fins d’information et de divertissement uniquement. Elle ne donne aucun conseil, ne gère pas d’argent et ne renvoie vers aucun service de paris.',
        },
        {
          heading: 'Estimations',
          text: 'Une estimation peut se tromper, et les résultats passés ne présagent pas des suivants. Les scores et autres données peuvent être en retard ou erronés. Vos décisions n’appartiennent qu’à vous.',
        },
        {
          heading: 'Crédits et limites',
          text: 'Les crédits n’expirent pas et ne peuvent être ni vendus, ni transférés, ni échangés contre de l’argent. Les limites quotidiennes repartent à minuit, heure locale. Votre compte est personnel : nous pouvons le fermer s’il est automatisé, revendu ou utilisé pour contourner une limite.',
        },
        {
          heading: 'Abonnements',
          text: 'Google Play ou l’App Store facture Premium et VIP chaque mois, au prix affiché avant l’achat, jusqu’à votre résiliation dans la boutique. L’essai gratuit, un par compte, devient payant sauf résiliation au moins 24 heures avant sa fin. La boutique gère les remboursements. Vos droits de consommateur restent inchangés.',
        },
      ],
    },
    'delete-account': {
      title: 'Supprimer votre compte',
      sections: [
        {
          heading: 'Ce qui se passe',
          text: `Toutes vos sessions sont fermées immédiatement. Après ${PURGE_AFTER_DAYS} jours, votre compte et toutes ses données sont effacés définitivement, crédits et analyses compris. Pour le garder, connectez-vous à l’application d’ici là.`,
        },
        {
          heading: 'Résiliez d’abord votre abonnement',
          text: 'Supprimer votre compte n’arrête pas la facturation par Google Play ou l’App Store.',
        },
        {
          heading: 'Comment faire',
          text: 'Passez par les Réglages de l’application, ou connectez-vous ici avec le même compte Google, puis confirmez.',
        },
      ],
    },
  },
  form: {
    confirm: 'Supprimer mon compte',
    done: `Demande reçue. Vos données seront effacées sous ${PURGE_AFTER_DAYS} jours.`,
    unknown: 'Nous n’avons aucune donnée pour ce compte Google.',
    failed: 'Cela n’a pas fonctionné. Réessayez ou écrivez-nous.',
  },
};
