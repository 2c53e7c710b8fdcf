import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../ui/Button';
import {Dialog} from '../ui/Dialog';
import type {IconName} from '../ui/Icon';
import {useRequiredContext} from './useRequiredContext';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Shown between the message and the buttons. */
  details?: ReactNode;
}

type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

interface PendingConfirmation extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

interface ConfirmationProviderProps {
  children: ReactNode;
}

export function ConfirmationProvider({
  children,
}: ConfirmationProviderProps): ReactElement {
  const {t} = useTranslation();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(
    options => new Promise(resolve => setPending({...options, resolve})),
    [],
  );

  // A second request replaces the dialog, which declines the first. A settled promise ignores this.
  useEffect(() => () => pending?.resolve(false), [pending]);

  function settleConfirmation(isConfirmed: boolean): void {
    setPending(null);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && (
        <Dialog
          title={pending.title}
          message={pending.message}
          icon={pending.icon}
          onClose={() => settleConfirmation(false)}>
          {pending.details}
          <Button
            label={pending.confirmLabel}
            variant={pending.isDestructive ? 'danger' : 'primary'}
            onPress={() => settleConfirmation(true)}
          />
          <Button
            label={pending.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => settleConfirmation(false)}
          />
        </Dialog>
      )}
    </ConfirmationContext>
  );
}

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext);
}
