import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {Tag} from '../../components/Tag';
import {useAthlete} from '../../hooks/useAthlete';
import {useOwnPhotoId} from '../../hooks/usePhotos';
import {usePremium} from '../../hooks/usePremium';
import {SIZES} from '../../theme/sizes';
import {createThemedStyles} from '../../theme/useTheme';
import {DATE_FORMATS} from '../../utils/dateFormats';

const AVATAR_SIZE = 88;
const AVATAR_BORDER_WIDTH = 6;
const AVATAR_OVERLAP = AVATAR_SIZE / 2 + AVATAR_BORDER_WIDTH;

export function ProfileCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const {displayName, email, emailStatus, createdAt} = useAthlete();
  const {isPremium} = usePremium();
  return (
    <Card style={styles.card}>
      <View style={styles.avatar}>
        <Avatar displayName={displayName} photoId={useOwnPhotoId()} size={AVATAR_SIZE} />
      </View>
      <Column>
        <AppText variant="metric" align="center">
          {displayName}
        </AppText>
        <AppText color="textMuted" align="center" numberOfLines={1} ellipsizeMode="middle">
          {emailStatus === 'claimed' ? t('email.none') : email}
        </AppText>
      </Column>
      <Row gap={8} justify="center" isWrapping>
        {isPremium ? (
          <Tag icon="crown" tone="warning" label={t('account.premiumMember')} />
        ) : (
          <Tag label={t('account.freeMember')} />
        )}
        <Tag
          tone="neutral"
          label={t('account.joined', {month: moment(createdAt).format(DATE_FORMATS.monthAndYear)})}
        />
      </Row>
      <Button
        label={t('editProfile.title')}
        icon="pencil-outline"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {marginTop: AVATAR_OVERLAP},
  avatar: {
    alignSelf: 'center',
    marginTop: -AVATAR_OVERLAP - SIZES.cardPadding,
    marginBottom: -AVATAR_BORDER_WIDTH,
    padding: AVATAR_BORDER_WIDTH,
    borderRadius: SIZES.pillRadius,
    backgroundColor: colors.surface,
  },
}));
