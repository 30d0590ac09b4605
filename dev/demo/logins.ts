export interface DemoLogin {
  name: string;
  email: string;
  password: string;
  profileName: string;
  /** What distinguishes this login from others with the same profile. */
  note?: string;
}

function buildLogin(
  name: string,
  email: string,
  profileName: string,
  note?: string,
): DemoLogin {
  return { name, email, password: 'hasp-demo-2027', profileName, note };
}

export const demoLogins = {
  // server/dev creates this account. seedDemoPlant creates the others.
  administrator: buildLogin('Priya Nair', 'admin@example.com', 'Administrator'),
  planner: buildLogin(
    'Tomas Novak',
    'tomas.novak@example.com',
    'Safety planner',
  ),
  issuer: buildLogin(
    'Grace Okafor',
    'grace.okafor@example.com',
    'Permit issuer',
  ),
  locker: buildLogin('Ana Souza', 'ana.souza@example.com', 'Authorised locker'),
  secondLocker: buildLogin(
    'Marcus Lee',
    'marcus.lee@example.com',
    'Authorised locker',
    'Steam training expired',
  ),
  expiredLocker: buildLogin(
    'Ben Carter',
    'ben.carter@example.com',
    'Authorised locker',
    'Health certificate expired',
  ),
  observer: buildLogin(
    'Helen Fischer',
    'helen.fischer@example.com',
    'Observer',
  ),
};
