import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../../components/Dialog';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import type { AccountLink } from '../../../domain/account';
import type { RequestError } from '../../../domain/requestError';
import { useActions } from '../../../hooks/useAppStore';

type Removal = 'unlink' | 'delete';

interface AccountRemovalRowsProps {
  link: AccountLink;
  onError(error: RequestError): void;
}

export function AccountRemovalRows({ link, onError }: AccountRemovalRowsProps): ReactElement {
  const { t } = useTranslation();
  const { unlinkAccount, deleteAccount, showSnackbar } = useActions();
  const [removal, setRemoval] = useState<Removal | null>(null);
  const [isRemoving, setIsRemoving] = useState(false);

  async function removeAccount(type: Removal): Promise<void> {
    setIsRemoving(true);
    const result = await (type === 'unlink' ? unlinkAccount() : deleteAccount());
    setIsRemoving(false);
    setRemoval(null);
    if (result.ok) showSnackbar({ message: t(`account.${type}.done`) });
    else onError(result.error);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={t('account.unlink.action')}
          description={t('account.unlink.description')}
          icon={Unlink}
          tone="slate"
          onPress={() => setRemoval('unlink')}
        />
        {!link.isExpired && (
          <ListRow
            title={t('account.delete.action')}
            description={t('account.delete.description')}
            icon={Trash}
            tone="danger"
            onPress={() => setRemoval('delete')}
          />
        )}
      </ListGroup>
      {removal && (
        <Dialog
          title={t(`account.${removal}.title`)}
          message={t(`account.${removal}.message`)}
          confirmLabel={t(`account.${removal}.confirm`)}
          isDestructive={removal === 'delete'}
          isLoading={isRemoving}
          onConfirm={() => void removeAccount(removal)}
          // A request that has been sent cannot be taken back.
          onCancel={() => !isRemoving && setRemoval(null)}
        />
      )}
    </>
  );
}
