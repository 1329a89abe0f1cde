import {useNavigation} from '@react-navigation/native';
import {isEqual} from 'lodash';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Card} from '../../components/Card';
import {FormScreen} from '../../components/form/FormScreen';
import {TextField} from '../../components/form/TextField';
import {List, ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {LockedZonesCard} from '../../components/zones/LockedZonesCard';
import {ZoneDot} from '../../components/zones/ZoneDot';
import {ZONES} from '../../domain/heartRateZones';
import {useAthlete} from '../../hooks/useAthlete';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import {usePremium} from '../../hooks/usePremium';
import {useZoneBounds} from '../../hooks/useZoneBounds';
import {useUpdateUser} from '../../queries/users';
import {
  buildZoneBoundsValues,
  getFieldName,
  parseZoneBounds,
  zoneBoundsSchema,
} from './zoneBoundsForm';

function ZoneBoundsEditor() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const updateUser = useUpdateUser();
  const isMaxHrEstimated = useAthlete().maxHr === null;
  const {bounds, defaultBounds, maxHr} = useZoneBounds();
  const defaultValues = buildZoneBoundsValues(defaultBounds);
  const form = useForm({
    initialValues: buildZoneBoundsValues(bounds),
    validationSchema: zoneBoundsSchema,
    onSubmit: values => {
      const typedBounds = parseZoneBounds(values);
      // Null keeps the zones following the maximum heart rate.
      updateUser({hrZoneBounds: isEqual(typedBounds, defaultBounds) ? null : typedBounds});
      navigation.goBack();
    },
  });
  useDiscardGuard(form.dirty && !form.isSubmitting);
  const resetAction = {label: t('zones.reset'), onPress: () => form.setValues(defaultValues)};

  return (
    <FormScreen title={t('zones.title')} form={form} submitLabel={t('common.save')}>
      <Card title={t('zones.boundsTitle')}>
        <List>
          {ZONES.map(zone => (
            <ListRow
              key={zone}
              leading={<ZoneDot zone={zone} size={16} />}
              title={t('zones.zone', {zone})}
              subtitle={t(`zones.names.${zone}`)}
              trailing={
                <TextField
                  {...form.bindTextField(getFieldName(zone))}
                  label={t('zones.boundLabel', {zone})}
                  isLabelHidden
                  placeholder={defaultValues[getFieldName(zone)]}
                  unit={t('units.heartRate')}
                  inputMode="numeric"
                  style={styles.field}
                />
              }
            />
          ))}
        </List>
        <Notice
          icon="heart-pulse"
          message={t(isMaxHrEstimated ? 'zones.estimatedMax' : 'zones.profileMax', {maxHr})}
          action={isEqual(form.values, defaultValues) ? undefined : resetAction}
        />
      </Card>
    </FormScreen>
  );
}

export function HeartRateZonesScreen() {
  const {t} = useTranslation();
  return usePremium().isPremium ? (
    <ZoneBoundsEditor />
  ) : (
    <Screen title={t('zones.title')}>
      <LockedZonesCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {width: 132},
});
