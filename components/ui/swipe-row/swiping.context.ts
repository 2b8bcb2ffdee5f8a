import { createContext } from 'react';

/** True while the row is dragged. A browser ends a mouse drag with a click, which the row must ignore. */
export const SwipingContext = createContext({ current: false });
