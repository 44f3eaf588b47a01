import type { ReactNode } from 'react';

import { Brand } from './Brand';
import classes from './layout.module.css';

/** One centered card without the sidebar. */
export function StandaloneLayout({
  width = 440,
  children,
}: {
  width?: number;
  children: ReactNode;
}) {
  return (
    <main className={classes.standalone}>
      <Brand />
      <div className={classes.standaloneCard} style={{ maxWidth: width }}>
        {children}
      </div>
    </main>
  );
}
