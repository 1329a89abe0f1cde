import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Card} from '../../components/Card';
import {StartButtons} from '../../components/workout/StartButtons';

export function StartCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card title={t('home.startTitle')}>
      <StartButtons onStart={() => navigation.navigate('PreRecord')} />
    </Card>
  );
}
