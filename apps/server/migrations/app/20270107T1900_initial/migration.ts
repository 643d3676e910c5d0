#!/usr/bin/env -S node
import type { Contract as End } from '../../snapshots/d7832e457d50ea63e9d18d6480442c2b8557477d00450e3d49e2b8f9c0ed6327/contract';
import endContract from '../../snapshots/d7832e457d50ea63e9d18d6480442c2b8557477d00450e3d49e2b8f9c0ed6327/contract.json' with { type: 'json' };
import {
  Migration,
  MigrationCLI,
  checkExpression,
  col,
  lit,
  primaryKey,
  sql,
} from '@prisma/orm-postgres/migration';

export default class M extends Migration<never, End> {
  override readonly endContractJson = endContract;

  override get operations() {
    return [
      this.createSchema({ schema: 'public' }),
      this.createTable({
        schema: 'public',
        table: 'Analysis',
        columns: [
          col('awayName', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('awayTeamId', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('createdAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('engine', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('headlines', 'jsonb', { notNull: true, codecRef: { codecId: 'pg/jsonb@1' } }),
          col('homeName', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('homeTeamId', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('id', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('inputs', 'jsonb', { notNull: true, codecRef: { codecId: 'pg/jsonb@1' } }),
          col('marketEstimates', 'jsonb', { notNull: true, codecRef: { codecId: 'pg/jsonb@1' } }),
          col('matchId', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('sample', 'bool', {
            notNull: true,
            default: lit(false),
            codecRef: { codecId: 'pg/bool@1' },
          }),
          col('scorelineEstimates', 'jsonb', {
            notNull: true,
            codecRef: { codecId: 'pg/jsonb@1' },
          }),
          col('source', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('userId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
        ],
        constraints: [
          primaryKey(['id']),
          checkExpression(
            'Analysis_engine_check_97924335',
            sql`"engine" IN ('stat', 'odds', 'compare')`,
          ),
          checkExpression(
            'Analysis_source_check_664a5983',
            sql`"source" IN ('provider', 'manual')`,
          ),
        ],
      }),
      this.createTable({
        schema: 'public',
        table: 'ClubFacts',
        columns: [
          col('ratings', 'jsonb', { codecRef: { codecId: 'pg/jsonb@1' } }),
          col('squad', 'jsonb', { codecRef: { codecId: 'pg/jsonb@1' } }),
          col('stadium', 'jsonb', { codecRef: { codecId: 'pg/jsonb@1' } }),
          col('teamId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('transfers', 'jsonb', { codecRef: { codecId: 'pg/jsonb@1' } }),
        ],
        constraints: [primaryKey(['teamId'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'DailyUsage',
        columns: [
          col('analysesUsed', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('date', 'date', { notNull: true, codecRef: { codecId: 'pg/date-string@1' } }),
          col('endsAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('infoMatchIds', 'text[]', {
            notNull: true,
            codecRef: { codecId: 'pg/text@1', many: true },
          }),
          col('timeZone', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('userId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('videosWatched', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
        ],
        constraints: [
          primaryKey(['userId', 'date']),
          checkExpression(
            'DailyUsage_infoMatchIds_elem_not_null_6271f446',
            sql`array_position("infoMatchIds", NULL) IS NULL`,
          ),
        ],
      }),
      this.createTable({
        schema: 'public',
        table: 'Entitlement',
        columns: [
          col('checkedAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('expiresAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('isTest', 'bool', { notNull: true, codecRef: { codecId: 'pg/bool@1' } }),
          col('nextCheckAt', 'timestamptz(3)', {
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('periodEndsAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('purchaseId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('source', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('state', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('store', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('tier', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('userId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
        ],
        constraints: [
          primaryKey(['purchaseId']),
          checkExpression('Entitlement_source_check_d5c6d234', sql`"source" IN ('trial', 'store')`),
          checkExpression(
            'Entitlement_state_check_cf808f16',
            sql`"state" IN ('renewing', 'cancelled', 'grace', 'hold', 'pending', 'ended', 'replaced')`,
          ),
          checkExpression('Entitlement_store_check_f4a5af5c', sql`"store" IN ('google', 'apple')`),
          checkExpression('Entitlement_tier_check_bdd56bcb', sql`"tier" IN ('premium', 'vip')`),
        ],
      }),
      this.createTable({
        schema: 'public',
        table: 'FavouriteLeague',
        columns: [
          col('leagueId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('userId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
        ],
        constraints: [primaryKey(['userId', 'leagueId'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'FeedQuota',
        columns: [
          col('dayLeft', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('dayLimit', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('minuteLeft', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('minuteLimit', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('readAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('source', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
        ],
        constraints: [primaryKey(['source'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'FeedSync',
        columns: [
          col('dueAt', 'timestamptz(3)', {
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('error', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('key', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('kind', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('source', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('syncedAt', 'timestamptz(3)', {
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
        ],
        constraints: [primaryKey(['source', 'kind', 'key'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'FollowedLeague',
        columns: [
          col('country', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('cup', 'bool', { notNull: true, codecRef: { codecId: 'pg/bool@1' } }),
          col('key', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('name', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('seasons', 'jsonb', { notNull: true, codecRef: { codecId: 'pg/jsonb@1' } }),
          col('source', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
        ],
        constraints: [primaryKey(['source', 'key'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'HappyHour',
        columns: [
          col('creditsPerVideo', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('endsAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('id', 'SERIAL', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('startsAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
        ],
        constraints: [
          primaryKey(['id']),
          checkExpression('happy_hour_pays_more_115451e1', sql`"creditsPerVideo" >= 2`),
        ],
      }),
      this.createTable({
        schema: 'public',
        table: 'ImportedFile',
        columns: [
          col('changed', 'text[]', {
            notNull: true,
            codecRef: { codecId: 'pg/text@1', many: true },
          }),
          col('version', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
        ],
        constraints: [
          primaryKey(['version']),
          checkExpression(
            'ImportedFile_changed_elem_not_null_12b55405',
            sql`array_position("changed", NULL) IS NULL`,
          ),
        ],
      }),
      this.createTable({
        schema: 'public',
        table: 'League',
        columns: [
          col('country', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('id', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('name', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('sample', 'bool', {
            notNull: true,
            default: lit(false),
            codecRef: { codecId: 'pg/bool@1' },
          }),
          col('season', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
        ],
        constraints: [primaryKey(['id'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'LeagueFacts',
        columns: [
          col('leagueId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('scorers', 'jsonb', { codecRef: { codecId: 'pg/jsonb@1' } }),
          col('season', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('tables', 'jsonb', { codecRef: { codecId: 'pg/jsonb@1' } }),
        ],
        constraints: [primaryKey(['leagueId', 'season'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'LiveReading',
        columns: [
          col('matchId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('minute', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('statistics', 'jsonb', { notNull: true, codecRef: { codecId: 'pg/jsonb@1' } }),
          col('takenAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
        ],
        constraints: [primaryKey(['matchId', 'minute'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'Match',
        columns: [
          col('added', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('authority', 'int4', {
            notNull: true,
            default: lit(0),
            codecRef: { codecId: 'pg/int4@1' },
          }),
          col('awayTeamId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('date', 'date', { notNull: true, codecRef: { codecId: 'pg/date-string@1' } }),
          col('etAway', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('etHome', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('forfeit', 'bool', {
            notNull: true,
            default: lit(false),
            codecRef: { codecId: 'pg/bool@1' },
          }),
          col('ftAway', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('ftHome', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('homeTeamId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('htAway', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('htHome', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('id', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('kickoffAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('leagueId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('minute', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('neutral', 'bool', {
            notNull: true,
            default: lit(false),
            codecRef: { codecId: 'pg/bool@1' },
          }),
          col('nowAway', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('nowHome', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('odds', 'jsonb', { codecRef: { codecId: 'pg/jsonb@1' } }),
          col('onTargetAway', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('onTargetHome', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('redCardsAway', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('redCardsHome', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('revision', 'int4', {
            notNull: true,
            default: lit(1),
            codecRef: { codecId: 'pg/int4@1' },
          }),
          col('season', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('shootOutAway', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('shootOutHome', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('shotsAway', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('shotsHome', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('status', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('timeKnown', 'bool', {
            notNull: true,
            default: lit(true),
            codecRef: { codecId: 'pg/bool@1' },
          }),
          col('xgAway', 'float8', { codecRef: { codecId: 'pg/float8@1' } }),
          col('xgHome', 'float8', { codecRef: { codecId: 'pg/float8@1' } }),
        ],
        constraints: [
          primaryKey(['id']),
          checkExpression(
            'Match_status_check_f4de7fff',
            sql`"status" IN ('scheduled', 'live', 'ht', 'ft', 'postponed', 'cancelled')`,
          ),
        ],
      }),
      this.createTable({
        schema: 'public',
        table: 'MatchEvent',
        columns: [
          col('added', 'int4', { codecRef: { codecId: 'pg/int4@1' } }),
          col('detail', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('matchId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('minute', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('otherPlayer', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('player', 'text', { codecRef: { codecId: 'pg/text@1' } }),
          col('position', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('side', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('type', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
        ],
        constraints: [
          primaryKey(['matchId', 'position']),
          checkExpression('MatchEvent_side_check_b4f5f00e', sql`"side" IN ('home', 'away')`),
          checkExpression(
            'MatchEvent_type_check_b56847bd',
            sql`"type" IN ('goal', 'card', 'sub', 'var', 'missedPenalty')`,
          ),
        ],
      }),
      this.createTable({
        schema: 'public',
        table: 'MatchFacts',
        columns: [
          col('absences', 'jsonb', { codecRef: { codecId: 'pg/jsonb@1' } }),
          col('lineups', 'jsonb', { codecRef: { codecId: 'pg/jsonb@1' } }),
          col('matchId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('pressure', 'jsonb', { codecRef: { codecId: 'pg/jsonb@1' } }),
          col('statistics', 'jsonb', { codecRef: { codecId: 'pg/jsonb@1' } }),
        ],
        constraints: [primaryKey(['matchId'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'MatchRating',
        columns: [
          col('awayTeamId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('date', 'date', { notNull: true, codecRef: { codecId: 'pg/date-string@1' } }),
          col('homeTeamId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('matchId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('preMatch', 'jsonb', { notNull: true, codecRef: { codecId: 'pg/jsonb@1' } }),
          col('revision', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
        ],
        constraints: [primaryKey(['matchId'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'MonthTally',
        columns: [
          col('fingerprint', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('month', 'date', { notNull: true, codecRef: { codecId: 'pg/date-string@1' } }),
          col('tallies', 'jsonb', { notNull: true, codecRef: { codecId: 'pg/jsonb@1' } }),
        ],
        constraints: [primaryKey(['month'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'Publication',
        columns: [
          col('awayTeamId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('date', 'date', { notNull: true, codecRef: { codecId: 'pg/date-string@1' } }),
          col('heldUntil', 'timestamptz(3)', {
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('homeTeamId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('kickoffAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('matchId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('matchRevision', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('modelVersion', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('publishedAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('ratingRevision', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('sample', 'bool', { notNull: true, codecRef: { codecId: 'pg/bool@1' } }),
        ],
        constraints: [primaryKey(['matchId', 'date'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'PublishedPrediction',
        columns: [
          col('chances', 'float8[]', {
            notNull: true,
            codecRef: { codecId: 'pg/float8@1', many: true },
          }),
          col('date', 'date', { notNull: true, codecRef: { codecId: 'pg/date-string@1' } }),
          col('line', 'float8', { notNull: true, codecRef: { codecId: 'pg/float8@1' } }),
          col('market', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('matchId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('outcome', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('probability', 'float8', { notNull: true, codecRef: { codecId: 'pg/float8@1' } }),
          col('settled', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('winners', 'text[]', {
            notNull: true,
            codecRef: { codecId: 'pg/text@1', many: true },
          }),
        ],
        constraints: [
          primaryKey(['matchId', 'date', 'market', 'line']),
          checkExpression(
            'PublishedPrediction_chances_elem_not_null_f872f4a5',
            sql`array_position("chances", NULL) IS NULL`,
          ),
          checkExpression(
            'PublishedPrediction_settled_check_80ddc11a',
            sql`"settled" IN ('pending', 'hit', 'miss', 'void')`,
          ),
          checkExpression(
            'PublishedPrediction_winners_elem_not_null_312fe3b8',
            sql`array_position("winners", NULL) IS NULL`,
          ),
        ],
      }),
      this.createTable({
        schema: 'public',
        table: 'RatingChange',
        columns: [
          col('date', 'date', { notNull: true, codecRef: { codecId: 'pg/date-string@1' } }),
          col('id', 'SERIAL', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
        ],
        constraints: [primaryKey(['id'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'RatingCheckpoint',
        columns: [
          col('date', 'date', { notNull: true, codecRef: { codecId: 'pg/date-string@1' } }),
          col('permanent', 'bool', { notNull: true, codecRef: { codecId: 'pg/bool@1' } }),
          col('states', 'jsonb', { notNull: true, codecRef: { codecId: 'pg/jsonb@1' } }),
        ],
        constraints: [primaryKey(['date'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'RewardGrant',
        columns: [
          col('adTransactionId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('credits', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('grantedAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('id', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('userId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
        ],
        constraints: [primaryKey(['id'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'RewardTicket',
        columns: [
          col('id', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('issuedAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('userId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
        ],
        constraints: [primaryKey(['id'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'Session',
        columns: [
          col('expiresAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('generation', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('id', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('rotatedAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('userId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
        ],
        constraints: [primaryKey(['id'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'Setting',
        columns: [
          col('key', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('value', 'jsonb', { notNull: true, codecRef: { codecId: 'pg/jsonb@1' } }),
        ],
        constraints: [primaryKey(['key'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'SourceKey',
        columns: [
          col('arrival', 'SERIAL', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('authority', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('key', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('kind', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('source', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('storedId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
        ],
        constraints: [
          primaryKey(['source', 'kind', 'key']),
          checkExpression(
            'SourceKey_kind_check_e1c0e758',
            sql`"kind" IN ('league', 'team', 'match')`,
          ),
        ],
      }),
      this.createTable({
        schema: 'public',
        table: 'Team',
        columns: [
          col('id', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('name', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
        ],
        constraints: [primaryKey(['id'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'TrackedMatch',
        columns: [
          col('addedAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('matchId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('userId', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
        ],
        constraints: [primaryKey(['userId', 'matchId'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'User',
        columns: [
          col('adultConfirmedAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('createdAt', 'timestamptz(3)', {
            notNull: true,
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('credits', 'int4', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('deletionRequestedAt', 'timestamptz(3)', {
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('firstFreeUsed', 'bool', {
            notNull: true,
            default: lit(false),
            codecRef: { codecId: 'pg/bool@1' },
          }),
          col('googleSub', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('id', 'uuid', { notNull: true, codecRef: { codecId: 'pg/uuid@1' } }),
          col('locale', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('timeZone', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('trialEndsAt', 'timestamptz(3)', {
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
        ],
        constraints: [
          primaryKey(['id']),
          checkExpression(
            'User_locale_check_3a6695ae',
            sql`"locale" IN ('en', 'tr', 'es', 'fr', 'it', 'pt')`,
          ),
          checkExpression('credits_not_negative_09cc3689', sql`credits >= 0`),
        ],
      }),
      this.addUnique({
        schema: 'public',
        table: 'RewardGrant',
        constraint: 'RewardGrant_adTransactionId_key',
        columns: ['adTransactionId'],
      }),
      this.addUnique({
        schema: 'public',
        table: 'User',
        constraint: 'User_googleSub_key',
        columns: ['googleSub'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Analysis',
        index: 'Analysis_matchId_userId_idx_eaa41f43',
        columns: ['matchId', 'userId'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Analysis',
        index: 'Analysis_userId_createdAt_idx_f726f04a',
        columns: ['userId', 'createdAt'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Entitlement',
        index: 'Entitlement_nextCheckAt_idx_271e69e8',
        columns: ['nextCheckAt'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Entitlement',
        index: 'Entitlement_userId_idx_a489d58a',
        columns: ['userId'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'FavouriteLeague',
        index: 'FavouriteLeague_leagueId_idx_1296e985',
        columns: ['leagueId'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Match',
        index: 'Match_awayTeamId_date_idx_1c44fd48',
        columns: ['awayTeamId', 'date'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Match',
        index: 'Match_date_idx_b4ca319c',
        columns: ['date'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Match',
        index: 'Match_homeTeamId_date_idx_efedb624',
        columns: ['homeTeamId', 'date'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Match',
        index: 'Match_kickoffAt_idx_a599210f',
        columns: ['kickoffAt'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Match',
        index: 'Match_leagueId_season_idx_5cbcd20e',
        columns: ['leagueId', 'season'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'MatchRating',
        index: 'MatchRating_revision_idx_087a8062',
        columns: ['revision'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Publication',
        index: 'Publication_kickoffAt_idx_a599210f',
        columns: ['kickoffAt'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'RewardGrant',
        index: 'RewardGrant_userId_idx_a489d58a',
        columns: ['userId'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'RewardTicket',
        index: 'RewardTicket_userId_idx_a489d58a',
        columns: ['userId'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Session',
        index: 'Session_userId_idx_a489d58a',
        columns: ['userId'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'SourceKey',
        index: 'SourceKey_storedId_idx_5a6a7636',
        columns: ['storedId'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'TrackedMatch',
        index: 'TrackedMatch_matchId_idx_4caf5ecc',
        columns: ['matchId'],
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'Analysis',
        foreignKey: {
          name: 'Analysis_userId_fkey',
          columns: ['userId'],
          references: { schema: 'public', table: 'User', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'Analysis',
        foreignKey: {
          name: 'Analysis_matchId_fkey',
          columns: ['matchId'],
          references: { schema: 'public', table: 'Match', columns: ['id'] },
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'ClubFacts',
        foreignKey: {
          name: 'ClubFacts_teamId_fkey',
          columns: ['teamId'],
          references: { schema: 'public', table: 'Team', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'DailyUsage',
        foreignKey: {
          name: 'DailyUsage_userId_fkey',
          columns: ['userId'],
          references: { schema: 'public', table: 'User', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'Entitlement',
        foreignKey: {
          name: 'Entitlement_userId_fkey',
          columns: ['userId'],
          references: { schema: 'public', table: 'User', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'FavouriteLeague',
        foreignKey: {
          name: 'FavouriteLeague_leagueId_fkey',
          columns: ['leagueId'],
          references: { schema: 'public', table: 'League', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'FavouriteLeague',
        foreignKey: {
          name: 'FavouriteLeague_userId_fkey',
          columns: ['userId'],
          references: { schema: 'public', table: 'User', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'LeagueFacts',
        foreignKey: {
          name: 'LeagueFacts_leagueId_fkey',
          columns: ['leagueId'],
          references: { schema: 'public', table: 'League', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'LiveReading',
        foreignKey: {
          name: 'LiveReading_matchId_fkey',
          columns: ['matchId'],
          references: { schema: 'public', table: 'Match', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'Match',
        foreignKey: {
          name: 'Match_awayTeamId_fkey',
          columns: ['awayTeamId'],
          references: { schema: 'public', table: 'Team', columns: ['id'] },
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'Match',
        foreignKey: {
          name: 'Match_homeTeamId_fkey',
          columns: ['homeTeamId'],
          references: { schema: 'public', table: 'Team', columns: ['id'] },
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'Match',
        foreignKey: {
          name: 'Match_leagueId_fkey',
          columns: ['leagueId'],
          references: { schema: 'public', table: 'League', columns: ['id'] },
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'MatchEvent',
        foreignKey: {
          name: 'MatchEvent_matchId_fkey',
          columns: ['matchId'],
          references: { schema: 'public', table: 'Match', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'MatchFacts',
        foreignKey: {
          name: 'MatchFacts_matchId_fkey',
          columns: ['matchId'],
          references: { schema: 'public', table: 'Match', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'MatchRating',
        foreignKey: {
          name: 'MatchRating_matchId_fkey',
          columns: ['matchId'],
          references: { schema: 'public', table: 'Match', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'Publication',
        foreignKey: {
          name: 'Publication_matchId_fkey',
          columns: ['matchId'],
          references: { schema: 'public', table: 'Match', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'PublishedPrediction',
        foreignKey: {
          name: 'PublishedPrediction_matchId_date_fkey',
          columns: ['matchId', 'date'],
          references: { schema: 'public', table: 'Publication', columns: ['matchId', 'date'] },
          onDelete: 'cascade',
          onUpdate: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'RewardGrant',
        foreignKey: {
          name: 'RewardGrant_userId_fkey',
          columns: ['userId'],
          references: { schema: 'public', table: 'User', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'RewardTicket',
        foreignKey: {
          name: 'RewardTicket_userId_fkey',
          columns: ['userId'],
          references: { schema: 'public', table: 'User', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'Session',
        foreignKey: {
          name: 'Session_userId_fkey',
          columns: ['userId'],
          references: { schema: 'public', table: 'User', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'TrackedMatch',
        foreignKey: {
          name: 'TrackedMatch_matchId_fkey',
          columns: ['matchId'],
          references: { schema: 'public', table: 'Match', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'TrackedMatch',
        foreignKey: {
          name: 'TrackedMatch_userId_fkey',
          columns: ['userId'],
          references: { schema: 'public', table: 'User', columns: ['id'] },
          onDelete: 'cascade',
        },
      }),
    ];
  }
}

MigrationCLI.run(import.meta.url, M);
