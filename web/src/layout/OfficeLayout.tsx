import {
  Box,
  Buildings,
  ChartSquare,
  DocumentText,
  Link21,
  People,
  ReceiptText,
  Shop,
  ShieldSearch,
} from 'iconsax-reactjs';
import { NavLink, Outlet, ScrollRestoration } from 'react-router';

import { AccountMenu } from './AccountMenu';
import { Brand } from './Brand';
import classes from './layout.module.css';

const SECTIONS = [
  { path: '/reports', label: 'Reports', icon: DocumentText },
  { path: '/insights', label: 'Insights', icon: ChartSquare },
  { path: '/invoicing', label: 'Invoicing', icon: ReceiptText },
  { path: '/customers', label: 'Customers', icon: Buildings },
  { path: '/machines', label: 'Machines', icon: Shop },
  { path: '/articles', label: 'Articles', icon: Box },
  { path: '/links', label: 'Shared links', icon: Link21 },
  { path: '/team', label: 'Team', icon: People },
  { path: '/audit', label: 'Audit trail', icon: ShieldSearch },
];

export function OfficeLayout() {
  return (
    <div className={classes.office}>
      <a href="#content" className={classes.skipLink}>
        Skip to content
      </a>
      <aside className={classes.sidebar}>
        <Brand />
        <nav aria-label="Sections" className={classes.navigation}>
          {SECTIONS.map(({ path, label, icon: SectionIcon }) => (
            <NavLink key={path} to={path} className={classes.navLink}>
              {({ isActive }) => (
                <>
                  <SectionIcon size={20} variant={isActive ? 'Bold' : 'Linear'} aria-hidden />
                  {label}
                </>
              )}
            </NavLink>
          ))}
        </nav>
        <AccountMenu />
      </aside>
      <main id="content" className={classes.content}>
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
