import type { LeagueRecord, TeamRecord } from '@fmp/server/features/ingest/match-record';

interface LeagueSketch extends LeagueRecord {
  /** What an average side scores in a match. */
  goals: number;
  /** The feed knows results and nothing else, as real feeds do of small leagues. */
  scoresOnly?: true;
  /** Fourteen. Each has one club, named after it unless `clubNames` says otherwise. */
  towns: string[];
  clubNames: Record<string, string>;
  stadium(town: string): string;
  street(surname: string): string;
  /** A surname is any stem with any ending. */
  names: { initials: string[]; stems: string[]; endings: string[] };
}

export interface SampleLeague extends LeagueSketch {
  clubs: Club[];
}

export interface Club extends TeamRecord {
  town: string;
  league: LeagueSketch;
}

const list = (items: string): string[] => items.split(/,\s+/);

const SKETCHES: LeagueSketch[] = [
  {
    key: 'anadolu',
    name: 'Anadolu Ligi',
    country: 'TR',
    goals: 1.35,
    towns: list(`Yeşilırmak, Gölyamaç, Çamlıbel, İnceova, Karşıkıyı, Doğanyurt, Işıklıdere,
      Şahintepe, Öğrencik, Üzümlübağ, Akçayalı, Söğütlüpınar, Bozçakıl, Kırlangıçkaya`),
    clubNames: { Kırlangıçkaya: 'Kırlangıçkaya Demiryolu Gençlikspor', Akçayalı: 'Akçayalı Gücü' },
    stadium: (town) => `${town} Şehir Stadı`,
    street: (surname) => `${surname} Caddesi`,
    names: {
      initials: list('A, B, Ç, E, H, İ, K, M, Ö, S, Ş, Y'),
      stems: list('Akça, Boz, Çakır, Dolun, Ergü, Gökçe, Işıl, Kıvan, Özgü, Şimşek, Ülgen, Yağız'),
      endings: list('dağ, soy, taş, ırmak, göl, çay, türk, yurt, bel, oğlu'),
    },
  },
  {
    key: 'atlantica',
    name: 'Liga Atlântica',
    country: 'PT',
    goals: 1.25,
    towns: list(`São Brás do Cais, Penhascão, Foz do Côvo, Marés, Ribeirão Alto, Vila Garça,
      Águas Mansas, Monção do Mar, Três Faróis, Açudinho, Pontal Névoa, Lagoaça, Álamos, Ventosão`),
    clubNames: {
      Penhascão: 'União do Penhascão',
      'Foz do Côvo': 'Estrela do Côvo',
      'Três Faróis': 'Associação Desportiva dos Três Faróis',
    },
    stadium: (town) => `Estádio Municipal de ${town}`,
    street: (surname) => `Rua ${surname}`,
    names: {
      initials: list('A, Â, B, D, F, G, J, L, N, R, T, V'),
      stems: list(
        'Alcaç, Barroc, Cascalh, Espinh, Folgos, Gonç, Lour, Maçar, Outel, Pedr, Salgu, Tourig',
      ),
      endings: list('ão, ães, eira, inho, al, ela, edo, ário, oso, ões'),
    },
  },
  {
    key: 'meseta',
    name: 'División de la Meseta',
    country: 'ES',
    goals: 1.3,
    towns:
      list(`Peñaclara, Río Cárdeno, Añoverde, Montañal, Valdecigüeña, Almazarán, Los Álamos Altos,
      Castañuela, Puerto Níspero, Torrejalón, Viñalta, Campo Lucía, Olmedón, Sierra Ñora`),
    clubNames: {
      Peñaclara: 'Real Peñaclara',
      Montañal: 'Atlético Montañal',
      Viñalta: 'Unión Viñalta',
    },
    stadium: (town) => `Estadio Nuevo ${town}`,
    street: (surname) => `Avenida ${surname}`,
    names: {
      initials: list('Á, C, D, E, F, I, J, M, Ó, P, R, S'),
      stems: list(
        'Alcañ, Barbeñ, Cañiz, Escarch, Fresn, Garroñ, Ibarz, Lastr, Muñ, Olmeñ, Quiñ, Zarz',
      ),
      endings: list('ález, ón, ero, illa, ales, ado, uelo, ías, ín, ar'),
    },
  },
  {
    key: 'rivages',
    name: 'Ligue des Rivages',
    country: 'FR',
    goals: 1.3,
    towns: list(`Châteaubrume, Saint-Éloi-des-Dunes, Val-Maçon, Pré-Noël, Bellegrève, Côte-Fauve,
      Héronnière, Montgivré, Île-aux-Frênes, Roche-Aiguë, Pont-Lierre, Écumeville, Clairétang, Bois-Cœur`),
    clubNames: {
      Bellegrève: 'Olympique Bellegrève',
      Montgivré: 'Étoile de Montgivré',
      Héronnière: 'AS Héronnière',
    },
    stadium: (town) => `Parc des Sports ${town}`,
    street: (surname) => `Boulevard ${surname}`,
    names: {
      initials: list('A, B, C, É, F, G, J, L, M, R, T, Y'),
      stems: list('Aigue, Beau, Clair, Dor, Fonte, Haute, Lé, Mau, Noir, Pré, Roche, Vau'),
      endings: list('chêne, frêne, rivière, grève, çon, lière, mère, bœuf, gué, tilleul'),
    },
  },
  {
    key: 'borghi',
    name: 'Lega dei Borghi',
    country: 'IT',
    goals: 1.2,
    scoresOnly: true,
    towns:
      list(`Roccanebbia, Città del Faro, Borgo Libertà, Montelucciò, Valserenà, Portogiù, Castelbrì,
      San Niccolò al Lago, Pietralù, Fontechiarà, Torre Virtù, Collemirò, Sant’Ulivo, Rivombrà`),
    clubNames: { Roccanebbia: 'Virtus Roccanebbia', Portogiù: 'Pro Portogiù' },
    stadium: (town) => `Stadio Comunale di ${town}`,
    street: (surname) => `Via ${surname}`,
    names: {
      initials: list('A, D, E, F, G, L, M, N, P, S'),
      stems: list('Brugn, Cald, Ferr, Ghiand, Lumac, Nebbi, Oliv, Quagli'),
      endings: list('etti, ucci, arò, oni, azzi, ellà'),
    },
  },
];

/** Every town, club and person is invented. */
export const LEAGUES: SampleLeague[] = SKETCHES.map((league) => ({
  ...league,
  clubs: league.towns.map((town, index) => ({
    key: `${league.key}-${index}`,
    name: league.clubNames[town] ?? town,
    town,
    league,
  })),
}));

const CLUBS = LEAGUES.flatMap(({ clubs }) => clubs);

function byKey<Item extends { key: string }>(items: Item[], key: string): Item {
  const found = items.find((item) => item.key === key);
  if (!found) throw new RangeError(`The sample world has no "${key}"`);
  return found;
}

export const leagueByKey = (key: string): SampleLeague => byKey(LEAGUES, key);
export const clubByKey = (key: string): Club => byKey(CLUBS, key);

export const leagueRecord = ({ key, name, country }: LeagueRecord): LeagueRecord => ({
  key,
  name,
  country,
});
export const teamRecord = ({ key, name }: Club): TeamRecord => ({ key, name });
