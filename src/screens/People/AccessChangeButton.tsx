import {useTranslation} from 'react-i18next';

import {Button} from '../../components/Button';
import type {PersonSummary} from '../../domain/community';
import {useAccessChange} from '../../hooks/useAccessChange';

interface AccessChangeButtonProps {
  changeName: 'removeFollower' | 'unblockPerson';
  person: PersonSummary;
}

export function AccessChangeButton({changeName, person}: AccessChangeButtonProps) {
  const {t} = useTranslation();
  const label = t(`people.${changeName}.label`);
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} ${person.displayName}`}
      variant="muted"
      isCompact
      onPress={useAccessChange(changeName, person)}
    />
  );
}
