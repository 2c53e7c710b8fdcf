import type {Settings} from '../../domain/userData';
import {useSaveOperation} from '../../hooks/useSaveOperation';
import {useUpdateSettings} from '../../hooks/useSettings';

/** Returns a function that stores `changes`, tells the user if that fails, and resolves to whether it succeeded. */
export function useChangeSettings(): (
  changes: Partial<Settings>,
) => Promise<boolean> {
  const runSave = useSaveOperation();
  const updateSettings = useUpdateSettings();
  return changes => runSave(() => updateSettings(changes));
}
