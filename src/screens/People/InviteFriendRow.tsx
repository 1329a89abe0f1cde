import {useTranslation} from 'react-i18next';

import {ActionMenu} from '../../components/ActionMenu';
import {Button} from '../../components/Button';
import {Column, Row} from '../../components/Layout';
import {useServices} from '../../core/contexts';
import {showErrorToast, showSuccessMessage} from '../../core/toast';
import {useAsyncAction} from '../../queries/asyncAction';
import {createFriendLink, revokeFriendLink} from '../../services/api/friendLinks.api';

export function InviteFriendRow() {
  const {t} = useTranslation();
  const {adapters, api} = useServices();
  const sharing = useAsyncAction(
    async () =>
      adapters.sharing.shareText(t('friendLink.message', {url: await createFriendLink(api)})),
    {onError: showErrorToast},
  );

  function revokeLink(): void {
    revokeFriendLink(api).then(() => showSuccessMessage(t('friendLink.revoked')), showErrorToast);
  }

  return (
    <Row gap={4}>
      <Column flex={1}>
        <Button
          label={t('friendLink.invite')}
          icon="link-variant"
          variant="secondary"
          isCompact
          isLoading={sharing.isPending}
          onPress={() => sharing.mutate()}
        />
      </Column>
      <ActionMenu
        title={t('friendLink.options')}
        label={t('friendLink.options')}
        actions={[{title: t('friendLink.revoke'), icon: 'link-off', onPress: revokeLink}]}
      />
    </Row>
  );
}
