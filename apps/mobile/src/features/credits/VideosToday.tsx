import type { Account } from '@fmp/contract/account';
import { PLANS } from '@fmp/contract/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import { problemOf } from '../../api/problem';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { LabelledValue } from '../../ui/LabelledValue';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { RewardStatus } from './RewardStatus';
import { useTimeUntil } from './use-time-until';
import { useWatchVideo } from './use-watch-video';

const { dailyVideos } = PLANS.free;
const SLOTS = Array.from({ length: dailyVideos }, (_, slot) => slot);

export function VideosToday({
  account,
  creditsPerVideo,
}: {
  account: Account;
  creditsPerVideo: number;
}): ReactElement {
  const { t } = useTranslation(['credits', 'errors']);
  const { primary, hairline } = usePalette();
  const isOnline = useIsOnline();
  const { mutate: watch, isPending, error, data: viewing } = useWatchVideo(account.id);
  const { videosWatched, resetsAt } = account.today;
  const isCapped = videosWatched >= dailyVideos;

  return (
    <>
      <Card
        title={t('watched')}
        aside={<Text variant="heading">{`${videosWatched}/${dailyVideos}`}</Text>}
      >
        <View style={styles.slots}>
          {SLOTS.map((slot) => (
            <View
              key={slot}
              style={[styles.slot, { backgroundColor: slot < videosWatched ? primary : hairline }]}
            />
          ))}
        </View>
        <LabelledValue label={t('perVideo')} value={String(creditsPerVideo)} />
        <LabelledValue label={t('untilReset')} value={useTimeUntil(resetsAt)} />
      </Card>
      <Button
        icon="play"
        label={t('watch')}
        disabled={isCapped || !isOnline}
        busy={isPending}
        onPress={() => watch()}
      />
      {viewing &&
        (viewing.outcome === 'watched' ? (
          <RewardStatus {...viewing} />
        ) : (
          <Banner icon="information-outline" message={t(viewing.outcome)} />
        ))}
      {isCapped && <Banner icon="weather-night" message={t('errors:video_limit')} />}
      {error && !isCapped && (
        <Banner isError icon="alert-circle-outline" message={t(`errors:${problemOf(error)}`)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', gap: 4, marginBottom: 4 },
  slot: { flex: 1, height: 8, borderRadius: 4 },
});
