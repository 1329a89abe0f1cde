import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Person, PersonSummary} from '../../domain/community';
import {useOpenProfile} from '../../hooks/useOpenProfile';
import {SIZES} from '../../theme/sizes';
import {createThemedStyles} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Column, Row} from '../Layout';
import {Touchable} from '../Touchable';
import {FollowButton} from './FollowButton';
import {PersonAvatar} from './PersonAvatar';

/** An avatar and a name that open the profile, and fill the free width of a row. */
export function PersonLink({person, caption}: {person: PersonSummary; caption?: string}) {
  const styles = useStyles();
  return (
    <Touchable onPress={useOpenProfile(person.id)} style={styles.link}>
      <PersonAvatar person={person} />
      <Column flex={1}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {person.displayName}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

/** `children` replace the follow pill. */
export function PersonRow({person, children}: {person: Person; children?: ReactNode}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const caption = t(person.isFollowee ? 'people.friend' : 'people.followsYou');
  return (
    <Row gap={8} style={styles.row}>
      <PersonLink person={person} caption={person.isFollower ? caption : undefined} />
      {children ?? <FollowButton person={person} isCompact />}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: SIZES.minTouchTarget,
  },
  row: {paddingVertical: 10, borderTopWidth: 1, borderTopColor: colors.border},
}));
