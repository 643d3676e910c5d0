import type { Catalogue } from '../catalogue';

export const tracking: Catalogue['tracking'] = {
  track: {
    short: 'Suivre',
    long: 'Suivre {{home}} contre {{away}}',
  },
  untrack: {
    short: 'Retirer',
    long: 'Ne plus suivre {{home}} contre {{away}}',
  },
  clearFinished: 'Retirer les matchs terminés',
  places:
    'Suivis : {{used}} sur {{limit}}. Les matchs terminés sont retirés après {{hours}} heures.',
  empty: {
    title: 'Vous ne suivez aucun match',
    hint: 'Touchez le signet d’un match pour suivre son score ici et voir chaque but.',
  },
  limit: {
    title: 'Votre liste de suivi est pleine',
    free: 'L’offre gratuite permet de suivre {{free}} matchs à la fois. Passez à Premium pour en suivre {{paid}}, ou choisissez celui à remplacer.',
    paid: 'Vous pouvez suivre {{paid}} matchs à la fois. Choisissez celui à remplacer.',
  },
  goal: {
    title: 'BUUUT !',
    spoken: 'But pour {{club}} !',
  },
  correction: {
    title: 'But annulé',
    spoken: 'But annulé : {{club}}.',
  },
};
