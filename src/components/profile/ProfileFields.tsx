import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Units} from '../../domain/units';
import {type Form, useForm} from '../../hooks/useForm';
import {useToday} from '../../hooks/useToday';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {SegmentedField} from '../form/SegmentedField';
import {TextField} from '../form/TextField';
import {Row} from '../Layout';
import {
  buildProfileSchema,
  convertProfileToValues,
  convertValuesToProfile,
  type Profile,
  type ProfileValues,
} from './profileForm';
import {UnitsField} from './UnitsField';

const SEXES = ['female', 'male', 'other'] as const;

export function useProfileForm(
  profile: Profile,
  onSubmit: (profile: Profile) => void,
): Form<ProfileValues> {
  const currentYear = moment(useToday()).year();
  return useForm({
    initialValues: convertProfileToValues(profile),
    validationSchema: () => buildProfileSchema(currentYear),
    onSubmit: values => onSubmit(convertValuesToProfile(values)),
  });
}

function HeightFields({form}: {form: Form<ProfileValues>}) {
  const {t} = useTranslation();
  if (form.values.units === 'metric') {
    return (
      <TextField
        {...form.bindTextField('heightCm')}
        label={t('profile.height')}
        unit={t('units.centimeters')}
        inputMode="decimal"
      />
    );
  }
  return (
    <Row gap={8} align="flex-start">
      <TextField
        {...form.bindTextField('heightFt')}
        label={t('profile.heightFeet')}
        unit={t('units.elevation.imperial')}
        inputMode="numeric"
        style={styles.half}
      />
      <TextField
        {...form.bindTextField('heightIn')}
        label={t('profile.heightInches')}
        unit={t('units.inches')}
        inputMode="decimal"
        style={styles.half}
      />
    </Row>
  );
}

export function ProfileFields({form}: {form: Form<ProfileValues>}) {
  const {t} = useTranslation();

  function changeUnits(units: Units): void {
    form.setValues(convertProfileToValues({...convertValuesToProfile(form.values), units}));
  }

  return (
    <>
      <Card title={t('profile.aboutTitle')}>
        <TextField
          {...form.bindTextField('displayName')}
          label={t('profile.displayName')}
          hint={t('profile.displayNameHint')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <UnitsField value={form.values.units} onChange={changeUnits} />
      </Card>
      <Card title={t('profile.bodyTitle')}>
        <AppText color="textMuted">{t('profile.bodyMessage')}</AppText>
        <TextField
          {...form.bindTextField('birthYear')}
          label={t('profile.birthYear')}
          inputMode="numeric"
        />
        <SegmentedField
          label={t('profile.sex')}
          error={form.getFieldError('sex')}
          options={SEXES.map(sex => ({value: sex, label: t(`profile.sexes.${sex}`)}))}
          value={form.values.sex}
          onChange={sex => form.setFieldValue('sex', sex)}
        />
        <TextField
          {...form.bindTextField('weight')}
          label={t('profile.weight')}
          unit={t(`units.weight.${form.values.units}`)}
          inputMode="decimal"
        />
        <HeightFields form={form} />
        <TextField
          {...form.bindTextField('maxHr')}
          label={t('profile.maxHr')}
          hint={t('profile.maxHrHint')}
          unit={t('units.heartRate')}
          inputMode="numeric"
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  half: {flex: 1},
});
