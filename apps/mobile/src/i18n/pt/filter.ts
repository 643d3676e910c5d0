import type { Catalogue } from '../catalogue';

export const filter: Catalogue['filter'] = {
  line: 'Linha',
  outcome: 'Resultado',
  notStarted: 'Só os não iniciados',
  empty: {
    all: {
      title: 'Nenhum jogo hoje',
      hint: 'O ranking volta com os próximos jogos.',
    },
    notStarted: {
      title: 'Todos os jogos de hoje já começaram',
      hint: 'Desative a opção para vê-los.',
    },
  },
  method: 'Chances do motor estatístico antes do jogo, para 90 minutos.',
  locked: {
    title: 'Os jogos de hoje, por ordem de chance',
    hint: 'Escolha um resultado, como vitória do mandante ou mais de 2,5 gols, e veja onde ele é mais provável. O Filtro faz parte do VIP e não gasta análises.',
  },
};
