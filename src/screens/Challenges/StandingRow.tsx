import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ActionMenu, type MenuAction} from '../../components/ActionMenu';
import {AppText} from '../../components/AppText';
import {PersonAvatar} from '../../components/community/PersonAvatar';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {ProgressBar} from '../../components/ProgressBar';
import {Touchable} from '../../components/Touchable';
import {showErrorToast} from '../../core/toast';
import type {Challenge, Standing} from '../../domain/challenges';
import {useAthlete} from '../../hooks/useAthlete';
import {useConfirmation} from '../../hooks/useConfirmation';
import {useOpenProfile} from '../../hooks/useOpenProfile';
import {useChallengeChange} from '../../queries/challenges';
import {removeMember} from '../../services/api/challenges.api';
import {SIZES} from '../../theme/sizes';
import {formatChallengeAmount} from '../../utils/challengeText';

interface StandingRowProps {
  challenge: Challenge;
  standing: Standing;
  /** The total that fills a bar. */
  maxTotal: number;
}

function useRemoveAction(challenge: Challenge, {id, displayName: name}: Standing): MenuAction {
  const {t} = useTranslation();
  const requestConfirmation = useConfirmation();
  const removal = useChallengeChange(api => removeMember(api, challenge.id, id));

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('challenge.removal.title', {name}),
      message: t('challenge.removal.message'),
      confirmLabel: t('challenge.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate(undefined, {onError: showErrorToast});
    }
  }

  return {
    title: t('challenge.removal.action'),
    icon: 'account-remove-outline',
    isDestructive: true,
    onPress: confirmRemoval,
  };
}

export function StandingRow({challenge, standing, maxTotal}: StandingRowProps) {
  const {t} = useTranslation();
  const {id: userId, units} = useAthlete();
  const isSelf = standing.id === userId;
  const name = isSelf ? t('challenge.you') : standing.displayName;
  const amount = formatChallengeAmount(standing.total, challenge, units);
  const removeAction = useRemoveAction(challenge, standing);
  const openProfile = useOpenProfile(standing.id);
  return (
    <Row role="listitem">
      <Touchable
        aria-label={`${standing.rank}. ${name}, ${amount.text}`}
        onPress={openProfile}
        style={styles.person}>
        <AppText variant="caption" color="textMuted" style={styles.rank}>
          {standing.rank}
        </AppText>
        <PersonAvatar person={standing} />
        <Column flex={1} gap={4}>
          <Row gap={6}>
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
            {challenge.mode === 'individual' && standing.total >= challenge.target && (
              <Icon name="trophy" size={16} color="warningText" />
            )}
            <AppText variant="bodyStrong">
              {amount.value}{' '}
              <AppText variant="caption" color="textMuted">
                {amount.unit}
              </AppText>
            </AppText>
          </Row>
          <ProgressBar
            fraction={maxTotal && standing.total / maxTotal}
            color={isSelf ? 'primary' : 'chartMuted'}
          />
        </Column>
      </Touchable>
      {challenge.isCreator && (
        <View style={styles.menu}>
          {!isSelf && (
            <ActionMenu
              title={name}
              label={t('feed.actionsFor', {name})}
              actions={[removeAction]}
            />
          )}
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  person: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 8},
  menu: {width: SIZES.minTouchTarget, marginRight: -12},
  rank: {minWidth: 12},
  name: {flex: 1},
});
