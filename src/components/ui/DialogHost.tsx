import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogStore } from '../../state/dialog';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** Shows the requests of `showDialog`, one at a time. The root layout mounts it once. */
export function DialogHost(): ReactNode {
  const { t } = useTranslation();
  const request = useDialogStore((state) => state.requests[0]);
  if (!request) return null;

  const { title, message, actions = [], dismissLabel = t('common.cancel'), close } = request;
  return (
    <Dialog title={title} message={message} onDismiss={() => close(null)}>
      {actions.map(({ id, label, variant }) => (
        <Button key={id} label={label} variant={variant} size="large" onPress={() => close(id)} />
      ))}
      <Button label={dismissLabel} variant="secondary" size="large" onPress={() => close(null)} />
    </Dialog>
  );
}
