import type { Catalogue } from '../catalogue';

export const tracking: Catalogue['tracking'] = {
  track: {
    short: 'Takip et',
    long: 'Takip et: {{home}} – {{away}}',
  },
  untrack: {
    short: 'Takibi bırak',
    long: 'Takibi bırak: {{home}} – {{away}}',
  },
  clearFinished: 'Bitenleri kaldır',
  places: 'Takipte: {{used}}/{{limit}}. Biten maçlar {{hours}} saat sonra kaldırılır.',
  empty: {
    title: 'Takip ettiğin maç yok',
    hint: 'Skoru buradan izlemek ve hiçbir golü kaçırmamak için maçın yanındaki yer imine dokun.',
  },
  limit: {
    title: 'Takip listen dolu',
    free: 'Ücretsiz planda aynı anda {{free}} maç takip edilir. {{paid}} maç için Premium’a geç ya da yerini bırakacak maçı seç.',
    paid: 'Aynı anda {{paid}} maç takip edebilirsin. Yerini bırakacak maçı seç.',
  },
  goal: {
    title: 'GOOOL!',
    spoken: 'Gol! Atan takım: {{club}}.',
  },
  correction: {
    title: 'Gol iptal edildi',
    spoken: 'Gol iptal edildi: {{club}}.',
  },
};
