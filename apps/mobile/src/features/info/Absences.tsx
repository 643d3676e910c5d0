import type { ClubInfo, Info } from '@fmp/contract/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { FigureTable } from '../leagues/FigureTable';

function ClubAbsences({ club }: { club: ClubInfo }): ReactElement {
  const { t } = useTranslation('info');
  if (club.absences.length === 0) {
    return (
      <Card title={club.name}>
        <Text tone="muted">{t('absences.empty')}</Text>
      </Card>
    );
  }
  return (
    <FigureTable
      title={club.name}
      rows={club.absences}
      subject={({ player, reason, doubtful }) => ({
        name: player,
        detail: t(`absences.reason.${reason}`),
        remark: doubtful
          ? { text: t('absences.doubtful'), tone: 'drawn' }
          : { text: t('absences.out'), tone: 'loss' },
      })}
    />
  );
}

export function Absences({ info: { home, away } }: { info: Info }): ReactElement {
  const { t } = useTranslation('info');
  if (home.absences.length + away.absences.length === 0) {
    return (
      <EmptyState icon="medical-bag" title={t('absences.empty')} hint={t('absences.emptyHint')} />
    );
  }
  return (
    <>
      <ClubAbsences club={home} />
      <ClubAbsences club={away} />
    </>
  );
}
