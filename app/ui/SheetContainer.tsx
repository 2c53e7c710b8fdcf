import type {ReactElement, ReactNode} from 'react';

import {useRegisterSheet} from '../providers/SheetProvider';

interface SheetContainerProps {
  children?: ReactNode;
}

/** The library mounts this around a sheet, until the end of its closing animation. */
export function SheetContainer({children}: SheetContainerProps): ReactElement {
  useRegisterSheet();
  return <>{children}</>;
}
