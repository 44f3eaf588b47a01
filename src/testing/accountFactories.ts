export const ORG_ID = '0a000000-0000-4000-8000-000000000000';

export const USERS = {
  owner: createUser('01', 'owner', 'Demo Owner', 'admin'),
  admin: createUser('02', 'admin', 'Demo Admin', 'admin'),
  technician: createUser('03', 'technician', 'Demo Technician', 'technician'),
};

function createUser(idSuffix, mailbox, displayName, role) {
  return {
    id: `0b000000-0000-4000-8000-0000000000${idSuffix}`,
    email: `${mailbox}@example.com`,
    displayName,
    role,
    orgId: ORG_ID,
    orgName: 'Demo Vending',
  };
}

export const EMPTY_PLAN = {
  price: null,
  period: null,
  termsUrl: null,
  privacyUrl: null,
  contact: null,
};

export function createEntitlement(overrides = {}) {
  return {
    userId: USERS.owner.id,
    active: true,
    expiresAt: '2027-02-09T12:00:00.000Z',
    serverTime: '2027-01-10T12:00:00.000Z',
    isOwner: true,
    ownerName: USERS.owner.displayName,
    ownerEmail: USERS.owner.email,
    plan: EMPTY_PLAN,
    ...overrides,
  };
}
