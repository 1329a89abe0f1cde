import type {PersonSummary} from '../../domain/community';
import {useAthlete} from '../../hooks/useAthlete';
import {Avatar} from '../Avatar';

const PALETTES = [
  {background: 'violet', color: 'white'},
  {background: 'successTint', color: 'successText'},
  {background: 'warningTint', color: 'warningText'},
  {background: 'primaryTint', color: 'primary'},
  {background: 'navy', color: 'white'},
] as const;

/** A person has the same colour on every screen. The user's own matches the header. */
export function PersonAvatar({person, size = 40}: {person: PersonSummary; size?: number}) {
  const isSelf = useAthlete().id === person.id;
  const palette = PALETTES[parseInt(person.id.slice(-4), 16) % PALETTES.length];
  return (
    <Avatar
      displayName={person.displayName}
      photoId={person.photoId}
      size={size}
      {...(!isSelf && palette)}
    />
  );
}
