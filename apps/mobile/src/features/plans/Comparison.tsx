import { PLANS, type Plan, type PlanId } from '@fmp/contract/plans';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';

const MARKS = {
  included: { name: 'check', tone: 'primary' },
  excluded: { name: 'minus', tone: 'draw' },
  unlimited: { name: 'infinity', tone: 'text' },
  withCredits: { name: 'lightning-bolt', tone: 'primary' },
} as const;

type Cell = number | keyof typeof MARKS;

const included = (isSo: boolean): Cell => (isSo ? 'included' : 'excluded');

const FEATURES = [
  ['analyses', (plan: Plan): Cell => plan.dailyAnalyses || 'withCredits'],
  ['tracking', (plan: Plan): Cell => plan.trackedMatches],
  ['info', (plan: Plan): Cell => plan.dailyInfoMatches ?? 'unlimited'],
  ['noAds', (plan: Plan) => included(plan.dailyVideos === 0)],
  ['widget', (plan: Plan) => included(plan.widget)],
  ['premiumMarkets', (plan: Plan) => included(plan.tier !== 'free')],
  ['vipMarkets', (plan: Plan) => included(plan.tier === 'vip')],
  ['vipTools', (plan: Plan) => included(plan.tier === 'vip')],
] as const;

interface RowProps {
  label?: string;
  plans: PlanId[];
  children: (plan: PlanId) => ReactNode;
}

/** The cells drop below their label where both do not fit. */
function Row({ label, plans, children }: RowProps): ReactElement {
  return (
    <View aria-hidden style={layout.spread}>
      <View style={styles.label}>
        {label !== undefined && <Text variant="caption">{label}</Text>}
      </View>
      <View style={[styles.cells, { flexBasis: plans.length * 60 }]}>
        {plans.map((plan) => (
          <View key={plan} style={[layout.fill, layout.centred]}>
            {children(plan)}
          </View>
        ))}
      </View>
    </View>
  );
}

function Value({ cell }: { cell: Cell }): ReactElement {
  return typeof cell === 'number' ? (
    <Text variant="strong">{cell}</Text>
  ) : (
    <Icon size={20} {...MARKS[cell]} />
  );
}

/** The plans side by side. A screen reader hears each row as one sentence. */
export function Comparison({ plans }: { plans: PlanId[] }): ReactElement {
  const { t } = useTranslation(['plans', 'common']);
  const borderColor = usePalette().hairline;
  const spoken = (plan: PlanId, cell: Cell): string =>
    `${t(`common:plan.${plan}`)}: ${typeof cell === 'number' ? cell : t(`cell.${cell}`)}`;

  return (
    <Card title={t('compare')}>
      <Row plans={plans}>
        {(plan) => (
          <Text variant="label" tone={plan === 'free' ? 'text' : 'paid'} maxFontSizeMultiplier={1}>
            {t(plan === 'trial' ? 'trial.name' : `common:plan.${plan}`)}
          </Text>
        )}
      </Row>
      {FEATURES.map(([feature, cellOf]) => {
        const label = t(`feature.${feature}`);
        const sentence = [label, ...plans.map((plan) => spoken(plan, cellOf(PLANS[plan])))];
        return (
          <View
            key={feature}
            accessible
            role="img"
            aria-label={sentence.join('. ')}
            style={[styles.row, { borderColor }]}
          >
            <Row label={label} plans={plans}>
              {(plan) => <Value cell={cellOf(PLANS[plan])} />}
            </Row>
          </View>
        );
      })}
      <View style={[layout.row, styles.row, { borderColor }]}>
        <Icon size={16} {...MARKS.withCredits} />
        <Text variant="caption" style={layout.fill}>
          {t('freeUsesCredits')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, paddingTop: 8 },
  label: { flexGrow: 100, flexShrink: 1, flexBasis: 130 },
  cells: { flexDirection: 'row', flexGrow: 1 },
});
