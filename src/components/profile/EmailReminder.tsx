import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useAthlete} from '../../hooks/useAthlete';
import {Card} from '../Card';
import {List, ListRow} from '../ListRow';

/** Keeps asking until the account has a confirmed address. */
export function EmailReminder() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {email, emailStatus = 'confirmed'} = useAthlete();
  if (emailStatus === 'confirmed') {
    return null;
  }
  return (
    <Card>
      <List>
        <ListRow
          icon="email-alert-outline"
          title={t(`email.reminder.${emailStatus}.title`)}
          subtitle={t(`email.reminder.${emailStatus}.message`, {email})}
          onPress={() =>
            emailStatus === 'claimed'
              ? navigation.navigate('ChangeEmail')
              : navigation.navigate('ConfirmEmail', {email})
          }
        />
      </List>
    </Card>
  );
}
