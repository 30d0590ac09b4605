import { addDays } from 'date-fns';
import { toCalendarDate } from '../../src/domain/calendarDate';
import type {
  EnergyType,
  Profile,
  QualificationType,
  User,
} from '../../src/services/api';
import { createApiSession, type ApiSession, type ListPage } from './ApiSession';
import { demoLogins, type DemoLogin } from './logins';

export type DemoCrew = Record<keyof typeof demoLogins, ApiSession>;

const TRAINING_VALIDITY_DAYS = 730;
const HEALTH_VALIDITY_DAYS = 365;

function formatDateFromToday(dayOffset: number): string {
  return toCalendarDate(addDays(new Date(), dayOffset));
}

async function seedUsers(
  serverUrl: string,
  administrator: ApiSession,
): Promise<DemoCrew> {
  const profiles = await administrator.get<ListPage<Profile>>('/profiles');

  async function createUser(
    login: DemoLogin,
    phone: string,
  ): Promise<ApiSession> {
    const { name, email, password, profileName } = login;
    const profileId = profiles.items.find(
      profile => profile.name === profileName,
    )?.id;
    await administrator.post<User>('/users', {
      name,
      email,
      password,
      phone,
      profileId,
    });
    return createApiSession(serverUrl, login);
  }

  return {
    administrator,
    planner: await createUser(demoLogins.planner, '+44 7700 900101'),
    issuer: await createUser(demoLogins.issuer, '+44 7700 900102'),
    locker: await createUser(demoLogins.locker, '+44 7700 900103'),
    secondLocker: await createUser(demoLogins.secondLocker, '+44 7700 900104'),
    expiredLocker: await createUser(
      demoLogins.expiredLocker,
      '+44 7700 900105',
    ),
    observer: await createUser(demoLogins.observer, '+44 7700 900106'),
  };
}

async function seedQualifications({
  administrator,
  locker,
  secondLocker,
  expiredLocker,
}: DemoCrew): Promise<void> {
  function createType(
    name: string,
    energyTypes: EnergyType[],
  ): Promise<QualificationType> {
    return administrator.post('/qualification-types', {
      name,
      energyTypes,
      validityDays: TRAINING_VALIDITY_DAYS,
    });
  }

  async function addTraining(
    worker: ApiSession,
    type: QualificationType,
    remainingDays: number,
  ): Promise<void> {
    await administrator.post(`/users/${worker.user.id}/trainings`, {
      qualificationTypeId: type.id,
      issuedAt: formatDateFromToday(remainingDays - TRAINING_VALIDITY_DAYS),
    });
  }

  async function addHealthCertificate(
    worker: ApiSession,
    remainingDays: number,
  ): Promise<void> {
    await administrator.post(`/users/${worker.user.id}/health-certificates`, {
      fitForLockout: true,
      validFrom: formatDateFromToday(remainingDays - HEALTH_VALIDITY_DAYS),
      validTo: formatDateFromToday(remainingDays),
    });
  }

  const electrical = await createType('Electrical isolation', ['electrical']);
  const fluidPower = await createType('Fluid power', [
    'hydraulic',
    'pneumatic',
  ]);
  const steam = await createType('Steam and gas systems', [
    'thermal',
    'chemical',
  ]);
  const storedEnergy = await createType('Stored energy', [
    'mechanical',
    'gravitational',
    'other',
  ]);

  await addTraining(locker, electrical, 249);
  await addTraining(locker, fluidPower, 410);
  await addTraining(locker, steam, 320);
  await addTraining(locker, storedEnergy, 515);
  await addHealthCertificate(locker, 200);

  await addTraining(secondLocker, electrical, 249);
  await addTraining(secondLocker, fluidPower, 419);
  await addTraining(secondLocker, steam, -39);
  await addTraining(secondLocker, storedEnergy, 180);
  await addHealthCertificate(secondLocker, 12);

  await addTraining(expiredLocker, electrical, 249);
  await addTraining(expiredLocker, fluidPower, 95);
  await addHealthCertificate(expiredLocker, -1);
}

export async function seedPeople(
  serverUrl: string,
  administrator: ApiSession,
): Promise<DemoCrew> {
  const crew = await seedUsers(serverUrl, administrator);
  await seedQualifications(crew);
  return crew;
}
