import {pickBy} from 'lodash';

import {
  convertProfileToValues,
  convertValuesToProfile,
  type Profile,
} from '../../components/profile/profileForm';

function applyFormRounding(profile: Profile): Profile {
  return convertValuesToProfile(convertProfileToValues(profile));
}

/** The fields that the user edited. Rounding for display, in either unit system, is no edit. */
export function pickChangedFields(initial: Profile, submitted: Profile): Partial<Profile> {
  const unedited = applyFormRounding({...applyFormRounding(initial), units: submitted.units});
  const baseline = {...unedited, units: initial.units};
  return pickBy(submitted, (value, field) => value !== baseline[field as keyof Profile]);
}
