import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {IconBadge} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {PolylineThumbnail} from '../../components/PolylineThumbnail';
import {Tag} from '../../components/Tag';
import {GuessedSportNotice, isSportGuessed} from '../../components/workout/GuessedSportNotice';
import {WorkoutRow} from '../../components/workout/WorkoutRow';
import {i18n} from '../../core/i18n';
import {showSuccessMessage} from '../../core/toast';
import {useAthlete} from '../../hooks/useAthlete';
import {useCreateRouteMutation, useRouteListQuery} from '../../queries/routes';
import {useWorkoutQuery} from '../../queries/workouts';
import type {ImportItem} from '../../services/api/imports.api';
import type {Schemas} from '../../services/api/schemas';
import {formatDistance} from '../../utils/format';

const RESTORED_BADGE = <IconBadge name="check" color="successText" background="successTint" />;

function OfferedRouteRow({route: {name, polyline, distanceM}}: {route: Schemas['OfferedRoute']}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {units} = useAthlete();
  const saveMutation = useCreateRouteMutation();
  const ownRoutes = useRouteListQuery('mine').data;
  const savedRoute = ownRoutes?.find(
    route => route.id === saveMutation.data?.id || route.polyline === polyline,
  );
  const saveButton = (
    <Button
      label={t('common.save')}
      accessibilityLabel={t('imports.saveRoute', {name})}
      variant="secondary"
      isCompact
      isLoading={saveMutation.isPending}
      // A track without times may still be a recording that starts at the user's door.
      onPress={() =>
        saveMutation.mutate(
          {name, polyline, privacy: 'private', isFromWorkout: true},
          {onSuccess: () => showSuccessMessage(t('imports.routeSaved'))},
        )
      }
    />
  );
  return (
    <ListRow
      title={name}
      subtitle={formatDistance(distanceM, units).text}
      leading={<PolylineThumbnail polyline={polyline} />}
      trailing={savedRoute ? undefined : saveButton}
      onPress={savedRoute && (() => navigation.navigate('RouteDetail', {routeId: savedRoute.id}))}
    />
  );
}

function ImportedWorkoutRow({item, workoutId}: {item: ImportItem; workoutId: string}) {
  const {t} = useTranslation();
  const workout = useWorkoutQuery(workoutId).data;
  return (
    <View>
      {workout ? (
        <WorkoutRow workout={workout} />
      ) : (
        <ListRow
          title={item.name}
          leading={<PolylineThumbnail polyline={null} icon="file-outline" />}
        />
      )}
      {item.isDamaged && (
        <Tag label={t('imports.damaged')} icon="alert-outline" tone="warning" style={styles.tag} />
      )}
      {item.fileError && (
        <Tag
          label={t(
            item.fileError === 'missing_file' ? 'imports.fileMissing' : 'imports.fileUnusable',
          )}
          icon="file-alert-outline"
          tone="warning"
          style={styles.tag}
        />
      )}
      {workout && isSportGuessed(workout) && (
        <View style={styles.tag}>
          <GuessedSportNotice workout={workout} />
        </View>
      )}
    </View>
  );
}

function RestoredPhotoRow({workoutId}: {workoutId: string}) {
  const {t} = useTranslation();
  const workout = useWorkoutQuery(workoutId).data;
  return (
    <ListRow
      title={t('imports.restored.photo')}
      subtitle={workout?.title}
      leading={RESTORED_BADGE}
    />
  );
}

/** A newer server may restore data that this app has no name for. */
function getAccountDataName({name}: ImportItem): string {
  return i18n.t(`imports.restored.${name}`, {defaultValue: name});
}

export function ImportItemRow({item}: {item: ImportItem}) {
  const {t} = useTranslation();
  if (item.skipReason && item.skipReason !== 'already_imported') {
    const badge = <IconBadge name="alert-outline" color="warningText" background="warningTint" />;
    return (
      <ListRow
        title={item.skipReason === 'not_restored' ? getAccountDataName(item) : item.name}
        subtitle={t(`imports.reasons.${item.skipReason}`)}
        leading={badge}
      />
    );
  }
  if (item.outcome === 'restored') {
    return item.workoutId ? (
      <RestoredPhotoRow workoutId={item.workoutId} />
    ) : (
      <ListRow title={getAccountDataName(item)} leading={RESTORED_BADGE} />
    );
  }
  if (item.outcome === 'other') {
    const badge = <IconBadge name="file-outline" color="textMuted" background="surfaceMuted" />;
    return <ListRow title={item.name} leading={badge} />;
  }
  if (item.route) {
    return <OfferedRouteRow route={item.route} />;
  }
  return item.workoutId ? <ImportedWorkoutRow item={item} workoutId={item.workoutId} /> : null;
}

const styles = StyleSheet.create({
  tag: {marginBottom: 12},
});
