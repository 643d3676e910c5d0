import type { ClubInfo, Info } from '@fmp/contract/info';

export interface ClubViewProps extends Pick<Info, 'pastSeason'> {
  club: ClubInfo;
}
