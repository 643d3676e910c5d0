import type { Catalogue } from '../catalogue';

export const leagues: Catalogue['leagues'] = {
  title: 'Liga',
  search: 'Buscar ligas ou países',
  searchPlaceholder: 'Liga ou país',
  starred: 'Favoritas',
  all: 'Todas as ligas',
  starHint: 'Os jogos das suas favoritas aparecem primeiro',
  star: 'Favorita: {{league}}, {{country}}',
  empty: {
    search: {
      title: 'Nenhuma liga encontrada',
      hint: 'Confira a grafia ou busque pelo país.',
    },
    list: {
      title: 'Ainda não há ligas',
      hint: 'Elas aparecem aqui com os primeiros jogos.',
    },
    table: {
      title: 'Esta competição não tem classificação',
      hint: 'O mata-mata não tem tabela. A de um campeonato aparece com os primeiros jogos.',
    },
    scorers: {
      title: 'Sem artilharia para esta competição',
      hint: 'Volte depois da próxima rodada. Nem toda liga informa seus artilheiros.',
    },
  },
  views: {
    table: 'Classificação',
    scorers: 'Artilharia',
  },
  season: 'Temporada {{years}}',
  group: 'Grupo {{name}}',
  computed:
    'Calculada com os resultados que temos. Não inclui perda de pontos nem os critérios de desempate do campeonato.',
  short: {
    played: 'J',
    won: 'V',
    drawn: 'E',
    lost: 'D',
    difference: 'SG',
    points: 'Pts',
    form: 'Último primeiro',
    appearances: 'J',
    goals: 'Gols',
    assists: 'Ass',
  },
  long: {
    played: 'Jogos',
    won: 'Vitórias',
    drawn: 'Empates',
    lost: 'Derrotas',
    difference: 'Saldo de gols',
    points: 'Pontos',
    form: 'Forma',
    appearances: 'Jogos',
    goals: 'Gols',
    assists: 'Assistências',
  },
  result: {
    win: 'Vitória',
    draw: 'Empate',
    loss: 'Derrota',
  },
};
