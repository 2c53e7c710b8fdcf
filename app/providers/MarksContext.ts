import {createContext} from 'react';

import type {MarkMap} from '../domain/marks';
import type {MarkKind} from '../domain/userData';

export const MarksContext = createContext<Record<MarkKind, MarkMap> | null>(
  null,
);
